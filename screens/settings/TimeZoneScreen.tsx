import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { PageHeader } from '@/components/Headers';
import { ChoiceRow, RowGroup, SwitchRow } from '@/components/ListRows';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { foldText } from '@/domain/fold-text';
import { isTimeZone, localTimeOf } from '@/domain/local-time';
import { useNow } from '@/hooks/use-now';
import { useProfile, useUpdateProfile } from '@/hooks/use-profile';
import { useTrpc } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { deviceTimeZone } from '@/lib/profile';

import { zoneName } from './zone-name';

const MOST_MATCHES = 12;

export function TimeZoneScreen(): ReactElement {
  const t = useText();
  const { timezone, timezonePinned } = useProfile();
  const update = useUpdateProfile();
  return (
    <Screen header={<PageHeader title={t('settings.zone.title')} />}>
      <RowGroup>
        <SwitchRow
          icon="smartphone"
          title={t('settings.zone.follow')}
          detail={t('settings.zone.followDetail')}
          checked={!timezonePinned}
          onChange={(follows) =>
            update({ timezonePinned: !follows, timezone: follows ? deviceTimeZone() : undefined })
          }
        />
      </RowGroup>
      {timezonePinned ? (
        <ZonePicker />
      ) : (
        <Notice icon="clock">{t('settings.zone.current', { zone: zoneName(timezone) })}</Notice>
      )}
    </Screen>
  );
}

function ZonePicker(): ReactElement {
  const t = useText();
  const now = useNow();
  const { timezone } = useProfile();
  const update = useUpdateProfile();
  const [query, setQuery] = useState('');
  const zones = useQuery(
    useTrpc().profile.timeZones.queryOptions(undefined, { staleTime: Infinity }),
  );
  const wanted = foldText(query.trim());
  const shown = wanted
    ? (zones.data ?? [])
        .filter((zone) => foldText(zoneName(zone)).includes(wanted))
        .slice(0, MOST_MATCHES)
        .filter(isTimeZone)
    : [timezone];
  return (
    <>
      <SearchField label={t('settings.zone.search')} value={query} onChangeText={setQuery} />
      <ErrorNotice error={zones.error} />
      {shown.length > 0 ? (
        <RowGroup>
          {shown.map((zone) => (
            <ChoiceRow
              key={zone}
              title={zoneName(zone)}
              detail={localTimeOf(now, zone)}
              checked={zone === timezone}
              onChange={() => update({ timezone: zone })}
            />
          ))}
        </RowGroup>
      ) : (
        zones.isSuccess && <Notice>{t('settings.zone.none')}</Notice>
      )}
    </>
  );
}
