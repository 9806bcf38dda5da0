import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ListRows';
import { useProfile, useUpdateProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';

import { useConfirmOwner, useDeviceSecurity } from './use-biometrics';

export function LockSetting(): ReactElement {
  const t = useText();
  const { lockEnabled } = useProfile();
  const update = useUpdateProfile();
  const security = useDeviceSecurity();
  const confirmOwner = useConfirmOwner();
  // A passcode is enough to turn off a lock that another device turned on.
  const canChange = security === 'biometrics' || (security === 'passcode' && lockEnabled);
  return (
    <SwitchRow
      icon="lock"
      title={t('lock.setting')}
      detail={t(canChange || !security ? 'lock.settingDetail' : 'lock.notEnrolled')}
      checked={lockEnabled}
      disabled={!canChange}
      onChange={(on) =>
        on
          ? update({ lockEnabled: true })
          : confirmOwner('lock.turnOff', () => update({ lockEnabled: false }))
      }
    />
  );
}
