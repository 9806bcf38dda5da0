import type { ReactElement } from 'react';

import { TabHeader } from '@/components/Headers';
import { Screen } from '@/components/Screen';
import { useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';

export function AtlasScreen(): ReactElement {
  const t = useText();
  const { name } = useProfile();
  return (
    <Screen inTabs header={<TabHeader overline={name} title={t('common.tabs.index')} />}>
      {null}
    </Screen>
  );
}
