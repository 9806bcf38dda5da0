import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipRow, Column, Divider, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useText } from '@/hooks/use-text';
import type { Contact } from '@/types/contact';

import { useContactActions } from './use-contact-actions';
import { useRhythm } from './use-rhythm';

export function ContactSummary({ contact }: { contact: Contact }): ReactElement {
  const t = useText();
  const { name, company, emails } = contact;
  const { drift, score, summary } = useRhythm(contact);
  const { followUp, weSpoke } = useContactActions(contact);
  return (
    <Card highlighted={drift > 0}>
      <Column gap="md">
        <Row gap="md">
          <Avatar name={name} diameter={64} />
          <Column grow>
            <Text role="heading" aria-level={2} size="title" weight="bold">
              {name}
            </Text>
            {company !== '' && <Text tone="muted">{company}</Text>}
            {emails.map((email) => (
              <Text key={email} selectable size="caption" tone="muted">
                {email}
              </Text>
            ))}
          </Column>
        </Row>
        <Divider />
        <Row>
          <Column grow>
            <SectionLabel>{t('arbiter.drift')}</SectionLabel>
            <Text size="caption" tone="muted">
              {summary}
            </Text>
          </Column>
          <Text size="title" weight="bold" tone={drift > 0 ? 'gold' : 'muted'}>
            {score}
          </Text>
        </Row>
      </Column>
      <ProgressBar label={t('arbiter.drift')} fraction={drift} />
      <ChipRow>
        <Chip emphasis label={t('arbiter.followUp')} onPress={followUp} />
        <Chip label={t('arbiter.weSpoke')} onPress={weSpoke} />
      </ChipRow>
    </Card>
  );
}
