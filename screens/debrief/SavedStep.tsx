import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { PageHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { LinkRow, RowGroup } from '@/components/ListRows';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { sourceIcons } from '@/components/source-icons';
import { Text } from '@/components/Text';
import { useRecord } from '@/hooks/use-records';
import { useTrpc } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { goBack, openRecord } from '@/lib/navigation';
import type { Debrief } from '@/types/debrief';

import { MeetingHeading } from '../meetings/MeetingHeading';
import { sourceName } from '../meetings/source-name';

export function SavedStep({ debrief }: { debrief: Debrief }): ReactElement {
  const t = useText();
  const meeting = useRecord('meetings', debrief.meetingId);
  const [isRemoving, setIsRemoving] = useState(false);
  const remove = useMutation(useTrpc().debriefs.remove.mutationOptions({ onSuccess: goBack }));
  return (
    <Screen
      header={
        <PageHeader leave="close" title={t('debrief.title')}>
          <IconButton
            icon="trash-2"
            tone="danger"
            label={t('common.delete')}
            onPress={() => setIsRemoving(true)}
          />
        </PageHeader>
      }
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      {meeting && <MeetingHeading meeting={meeting} detail="people" />}
      <Notice tone="success" icon="check">
        {t('debrief.saved')}
      </Notice>
      {debrief.saved.length > 0 && (
        <RowGroup>
          {debrief.saved.map(({ text, source }, index) => (
            <LinkRow
              key={index}
              icon={sourceIcons[source.collection]}
              title={text}
              detail={sourceName(source, t)}
              onPress={() => openRecord(source)}
            />
          ))}
        </RowGroup>
      )}
      <Card>
        <SectionLabel>{t('debrief.account')}</SectionLabel>
        <Text selectable>{debrief.text}</Text>
      </Card>
      {isRemoving && (
        <ConfirmSheet
          title={t('debrief.remove.title')}
          message={t('debrief.remove.message')}
          confirmLabel={t('common.delete')}
          busy={remove.isPending}
          error={remove.error}
          onConfirm={() => remove.mutate({ id: debrief.id })}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Screen>
  );
}
