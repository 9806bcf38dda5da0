import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ContactPicker } from '@/components/ContactPicker';
import { DictationButton, DictationHint } from '@/components/DictationButton';
import { PageHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Input } from '@/components/TextField';
import { contactsNamedIn } from '@/domain/named-contacts';
import { useFormat } from '@/hooks/use-profile';
import { useRecord, useRecords } from '@/hooks/use-records';
import { useRemoveWithUndo } from '@/hooks/use-remove-with-undo';
import { useOnline, useTrpc } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { goBack } from '@/lib/navigation';
import { debriefLimits, type Debrief, type Findings } from '@/types/debrief';

import { MeetingHeading } from '../meetings/MeetingHeading';
import { useAccountText } from './use-account-text';

interface AccountStepProps {
  id: string;
  meetingId: string | null;
  debrief: Debrief | undefined;
  onRead: (findings: Findings) => void;
}

export function AccountStep({ id, meetingId, debrief, onRead }: AccountStepProps): ReactElement {
  const t = useText();
  const online = useOnline();
  const most = useFormat().number(debriefLimits.characters);
  const meeting = useRecord('meetings', meetingId);
  const contacts = useRecords('contacts');
  const removeWithUndo = useRemoveWithUndo('debriefs');
  const { text, isTooLong, type, append, setContactIds } = useAccountText(id, meetingId);
  const read = useMutation(useTrpc().debriefs.read.mutationOptions({ onSuccess: onRead }));

  function send(): void {
    const named = contactsNamedIn(text, contacts).slice(0, debriefLimits.items);
    read.mutate({ id, namedIds: named.map((contact) => contact.id) });
  }

  function remove(): void {
    goBack();
    removeWithUndo(id, t('debrief.deleted'));
  }

  return (
    <Screen
      offlineDetail={t('debrief.offline')}
      header={
        <PageHeader leave="close" title={t('debrief.title')}>
          {debrief && (
            <IconButton icon="trash-2" tone="danger" label={t('common.delete')} onPress={remove} />
          )}
        </PageHeader>
      }
      footer={
        <>
          <ErrorNotice error={read.error} />
          <Button
            label={t('debrief.read')}
            busy={read.isPending}
            disabled={!online || isTooLong || text.trim() === ''}
            onPress={send}
          />
        </>
      }
    >
      {meeting && <MeetingHeading meeting={meeting} detail="people" />}
      {!meeting?.attendeeContactIds.length && (
        <ContactPicker
          multiple
          label={t('meetings.attendees')}
          value={debrief?.contactIds ?? []}
          onChange={setContactIds}
        />
      )}
      <Card style={styles.page}>
        <Input
          multiline
          label={t('debrief.account')}
          placeholder={t('debrief.placeholder')}
          value={text}
          readOnly={read.isPending}
          onChangeText={type}
          style={styles.input}
        />
        <Row>
          <Column grow>
            <Text aria-live="polite" size="caption" tone={isTooLong ? 'danger' : 'muted'}>
              {isTooLong ? t('debrief.errors.tooLong', { most }) : t('debrief.keptAsYouGo')}
            </Text>
          </Column>
          <DictationButton onText={append} />
        </Row>
      </Card>
      <DictationHint />
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1 }, input: { flexGrow: 1, minHeight: 140 } });
