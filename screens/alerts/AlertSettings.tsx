import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { useStore } from 'zustand';

import { LinkRow, RowGroup, SwitchRow } from '@/components/ListRows';
import { useProfile, useUpdateProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';
import { notificationStore } from '@/lib/notifications/state';

import { kindIcons } from './kind-icons';

const KINDS = ['action', 'drift', 'signal'] as const;

/** A blocked switch still works, because it also decides what reaches the alert list. */
export function AlertSettings(): ReactElement {
  const t = useText();
  const { alerts } = useProfile();
  const updateProfile = useUpdateProfile();
  const isBlocked = useStore(notificationStore, (state) => state.isBlocked);
  return (
    <RowGroup label={t('alerts.title')}>
      {KINDS.map((kind) => (
        <SwitchRow
          key={kind}
          icon={isBlocked ? 'bell-off' : kindIcons[kind]}
          title={t(`alerts.switches.${kind}.title`)}
          detail={t(isBlocked ? 'alerts.blocked' : `alerts.switches.${kind}.detail`)}
          checked={alerts[kind]}
          onChange={(isOn) => updateProfile({ alerts: { ...alerts, [kind]: isOn } })}
        />
      ))}
      {isBlocked && Platform.OS !== 'web' && (
        <LinkRow
          icon="settings"
          title={t('alerts.allow.title')}
          detail={t('alerts.allow.detail')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </RowGroup>
  );
}
