import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { tabs } from '@/constants/tabs';

import { TabBar } from './TabBar';

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
