import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { RowText } from '@/components/RowText';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsUnsent } from '@/hooks/use-records';
import { useOnline } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { openRecord } from '@/lib/navigation';
import type { Contact } from '@/types/contact';

import { useContactActions } from './use-contact-actions';
import { useRhythm } from './use-rhythm';

export const ContactRow = memo(function ContactRow({
  contact,
}: {
  contact: Contact;
}): ReactElement {
  const t = useText();
  const { id, name } = contact;
  const { drift, score, summary } = useRhythm(contact);
  const { followUp, weSpoke } = useContactActions(contact);
  const online = useOnline();
  const detail =
    useIsUnsent('contacts', id) && !online ? `${summary} · ${t('common.notSynced')}` : summary;
  return (
    <Card style={styles.card}>
      <Touchable
        label={`${name}, ${score}, ${detail}`}
        onPress={() => openRecord({ collection: 'contacts', id })}
        style={styles.person}
      >
        <Avatar name={name} />
        <RowText title={name} detail={detail} titleLines={2} />
        <Text weight="semibold" tone={drift > 0 ? 'gold' : 'muted'}>
          {score}
        </Text>
      </Touchable>
      <ProgressBar label={t('arbiter.driftOf', { name })} fraction={drift} />
      <ChipRow>
        <Chip
          emphasis={drift > 0}
          label={t('arbiter.followUp')}
          spokenLabel={`${t('arbiter.followUp')}, ${name}`}
          onPress={followUp}
        />
        <Chip
          label={t('arbiter.weSpoke')}
          spokenLabel={`${t('arbiter.weSpoke')}, ${name}`}
          onPress={weSpoke}
        />
      </ChipRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: 12 },
  person: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
