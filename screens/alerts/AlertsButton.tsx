import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { useText } from '@/hooks/use-text';

import { useAlerts } from './use-alerts';

export function AlertsButton(): ReactElement {
  const t = useText();
  const count = useAlerts().filter(({ read }) => !read).length;
  return (
    <IconButton
      icon="bell"
      marked={count > 0}
      label={count > 0 ? t('alerts.button', { count }) : t('alerts.title')}
      onPress={() => router.push('/alerts')}
    />
  );
}
