import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PageHeader } from '@/components/Headers';
import { LinkRow, RowGroup } from '@/components/ListRows';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';
import { chatHref } from '@/lib/links';

import { AlertSettings } from '../alerts/AlertSettings';
import { VoiceSetting } from '../brief/VoiceSetting';
import { LockSetting } from '../lock/LockSetting';
import { DeleteAllSetting } from '../privacy/DeleteAllSetting';
import { AccountCard } from './AccountCard';
import { BriefTimeSetting, LanguageSetting, TextSetting } from './ProfileSettings';
import { SignOutSetting } from './SignOutSetting';
import { zoneName } from './zone-name';

export function SettingsScreen(): ReactElement {
  const t = useText();
  const { timezone, timezonePinned } = useProfile();
  const zoneDetail = t(timezonePinned ? 'settings.zone.pinned' : 'settings.zone.following', {
    zone: zoneName(timezone),
  });
  return (
    <Screen header={<PageHeader leave="close" title={t('settings.title')} />}>
      <AccountCard />
      <RowGroup label={t('settings.groups.you')}>
        <TextSetting field="name" icon="user" />
        <TextSetting field="signature" icon="edit-3" />
        <LanguageSetting />
        <LinkRow
          icon="link"
          title={t('settings.accounts')}
          detail={t('settings.accountsDetail')}
          onPress={() => router.push('/accounts')}
        />
      </RowGroup>
      <RowGroup label={t('settings.groups.briefs')}>
        <BriefTimeSetting field="morningTime" icon="sunrise" />
        <BriefTimeSetting field="eveningTime" icon="sunset" />
        <VoiceSetting />
        <LinkRow
          icon="clock"
          title={t('settings.zone.title')}
          detail={zoneDetail}
          onPress={() => router.push('/time-zone')}
        />
      </RowGroup>
      <AlertSettings />
      <RowGroup label={t('privacy.title')}>
        <LockSetting />
        <LinkRow
          icon="shield"
          title={t('settings.yourData')}
          detail={t('settings.yourDataDetail')}
          onPress={() => router.push('/privacy')}
        />
      </RowGroup>
      <RowGroup label={t('settings.groups.help')}>
        <LinkRow
          icon="play-circle"
          title={t('settings.replayTour')}
          onPress={() => router.push('/tour')}
        />
        <LinkRow
          icon="help-circle"
          title={t('tools.concierge.title')}
          detail={t('tools.concierge.detail')}
          onPress={() => router.push(chatHref('concierge'))}
        />
      </RowGroup>
      <RowGroup label={t('settings.groups.account')}>
        <SignOutSetting />
        <DeleteAllSetting />
      </RowGroup>
      <Text centered size="caption" tone="muted">
        Dayward {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
