import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, TouchableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';
import { openRecord } from '@/lib/navigation';
import type { Draft } from '@/types/draft';

const dateMeanings = {
  reply: 'received',
  reminder: 'due',
  update: 'due',
  followup: 'lastContact',
  reconnect: 'lastContact',
} as const;

export function WhyCard({ draft }: { draft: Draft }): ReactElement {
  const t = useText();
  const format = useFormat();
  const { why, source, automatic } = draft;
  const name = draft.toName || draft.toEmail || t('drafts.why.someone');
  const sentences = [
    t(`drafts.why.${why.kind}`, { name, about: why.about || t('drafts.noSubject') }),
    why.at !== null && t(`drafts.why.${dateMeanings[why.kind]}`, { date: format.longDate(why.at) }),
    automatic && t('drafts.why.automatic'),
  ];
  const text = sentences.filter(Boolean).join(' ');
  const content = (
    <Column grow gap="sm">
      <SectionLabel>{t('drafts.why.title')}</SectionLabel>
      <Text>{text}</Text>
    </Column>
  );
  if (!source)
    return (
      <Card highlighted style={styles.card}>
        {content}
      </Card>
    );
  return (
    <TouchableCard
      highlighted
      role="link"
      label={`${t('drafts.why.title')}: ${text}`}
      onPress={() => openRecord(source)}
      style={styles.card}
    >
      {content}
      <Icon name="chevron-right" tone="muted" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center' } });
