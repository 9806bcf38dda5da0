import { useMutation } from '@tanstack/react-query';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PageHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { MissingScreen } from '@/components/MissingScreen';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import { AppError } from '@/domain/app-error';
import { useNow } from '@/hooks/use-now';
import { useFetchedRecord } from '@/hooks/use-records';
import { useOnline, useTrpc } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import type { TextKey } from '@/locales';
import type { Meeting } from '@/types/meeting';

import { Attendees } from './Attendees';
import { CueLines } from './CueLines';
import { MeetingHeading } from './MeetingHeading';
import { useMeetingWords } from './use-meeting-words';

/** Shows the cached card at once, and has the server check it each time it comes into view. */
function CueCard({ meeting }: { meeting: Meeting }): ReactElement {
  const t = useText();
  const online = useOnline();
  const hasPeople = useMeetingWords(meeting).names !== '';
  const isFocused = useIsFocused();
  const { mutate, data, error, isPending } = useMutation(
    useTrpc().meetings.cueCard.mutationOptions(),
  );
  const meetingId = meeting.id;
  useEffect(() => {
    if (online && isFocused) mutate({ meetingId });
  }, [online, isFocused, meetingId, mutate]);

  const card = meeting.cueCard ?? data;
  const failure = online && (error ?? (card?.error && new AppError(card.error as TextKey)));
  return (
    <>
      <Card highlighted style={styles.card}>
        <Attendees meeting={meeting} />
        {card && <CueLines lines={card.lines} />}
        {hasPeople && !card && isPending && <Spinner />}
      </Card>
      {hasPeople && card?.lines.length === 0 && <Notice>{t('meetings.card.nothing')}</Notice>}
      {hasPeople && !card && !online && <Notice>{t('meetings.card.notMade')}</Notice>}
      {Boolean(failure) && (
        <>
          <ErrorNotice error={failure} />
          <Button
            kind="secondary"
            label={t('common.retry')}
            busy={isPending}
            onPress={() => mutate({ meetingId })}
          />
        </>
      )}
    </>
  );
}

function MeetingPage({ meeting }: { meeting: Meeting }): ReactElement {
  const t = useText();
  const hasBegun = meeting.startAt <= useNow();
  const { id, debriefId } = meeting;
  return (
    <Screen
      offlineDetail={t('meetings.card.offline')}
      header={
        <PageHeader title={t('meetings.card.title')}>
          {meeting.accountId === null && (
            <IconButton
              icon="edit-2"
              label={t('meetings.form.edit')}
              onPress={() => router.push(`/meeting/new?edit=${id}`)}
            />
          )}
        </PageHeader>
      }
      footer={
        hasBegun && (
          <Button
            kind={debriefId ? 'secondary' : 'primary'}
            icon="mic"
            label={t(debriefId ? 'meetings.card.openDebrief' : 'meetings.card.debrief')}
            onPress={() =>
              router.push(debriefId ? `/debrief/${debriefId}` : `/debrief/new?meetingId=${id}`)
            }
          />
        )
      }
    >
      <MeetingHeading meeting={meeting} detail="place" />
      <CueCard meeting={meeting} />
    </Screen>
  );
}

export function CueCardScreen(): ReactElement {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, isLoading } = useFetchedRecord('meetings', id);
  if (!record) return <MissingScreen title={t('meetings.card.title')} isLoading={isLoading} />;
  return <MeetingPage key={id} meeting={record} />;
}

const styles = StyleSheet.create({ card: { gap: 12 } });
