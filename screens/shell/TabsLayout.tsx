import { Tabs } from 'expo-router/js-tabs';
import { startTransition, useEffect, useState, type ReactElement } from 'react';

import { tabs } from '@/constants/tabs';
import { whenIdle } from '@/lib/when-idle';

import { TabBar } from './TabBar';

/** How many tabs are drawn ahead of their first visit, so that it is as quick as any other. */
function usePreparedCount(): number {
  const [count, setCount] = useState(1);
  useEffect(() => {
    if (count < tabs.length) return whenIdle(() => startTransition(() => setCount(count + 1)));
  }, [count]);
  return count;
}

export function TabsLayout(): ReactElement {
  const prepared = usePreparedCount();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ name }, index) => (
        <Tabs.Screen key={name} name={name} options={{ lazy: index >= prepared }} />
      ))}
    </Tabs>
  );
}
