import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { ChipRow, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { standingOf, type Deed, type Standing } from '@/domain/briefs/standing';
import { isUndecided } from '@/domain/drafts/approval';
import { useCommitmentActions } from '@/hooks/use-commitment-actions';
import { useNow } from '@/hooks/use-now';
import { usePrepareDraft } from '@/hooks/use-prepare-draft';
import { useRecord, useTable } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { openRecord } from '@/lib/navigation';
import type { SourceRef } from '@/types/common';
import { collections } from '@/types/records';

const MAKE_A_DRAFT: Deed[] = ['chase', 'reply', 'followUp'];

interface Sources {
  subject: SourceRef;
  /** The news item that a sentence about a contact or a scenario rests on. */
  story?: SourceRef;
}

/** What has become of a sentence's record, and, while offered, what can be done about it. */
export function SentenceActions({
  writtenAt,
  isOffered,
  ...sources
}: Sources & { writtenAt: number; isOffered: boolean }): ReactElement {
  const t = useText();
  const { collection, id } = sources.subject;
  const record = useRecord(collection, id);
  const hasSynced = useTable(collection, (table) => table.hasSynced);
  // Of some collections the device keeps only the newest, so absence says nothing there.
  const isRemoved = !record && hasSynced && !collections[collection].onDevice;
  const standing = standingOf(collection, record, { writtenAt, now: useNow() });
  const outcome = isRemoved ? 'removed' : standing.outcome;
  return (
    <ChipRow>
      {outcome && (
        <Row gap="xs">
          <Icon name="check-circle" size={14} tone="success" />
          <Text size="caption" tone="success" weight="semibold">
            {t(`brief.outcome.${outcome}`)}
          </Text>
        </Row>
      )}
      {isOffered && !isRemoved && <Offers {...sources} standing={standing} />}
    </ChipRow>
  );
}

function Offers({ subject, story, standing }: Sources & { standing: Standing }): ReactElement {
  const t = useText();
  const commitments = useCommitmentActions();
  const prepareDraft = usePrepareDraft();
  const draftId = useTable(
    'drafts',
    ({ all }) => all.find((draft) => draft.source?.id === subject.id && isUndecided(draft))?.id,
  );
  const doings: Record<Deed, (id: string) => void> = {
    ...commitments,
    reply: () => prepareDraft({ reason: 'reply', source: subject }),
    followUp: () => prepareDraft({ reason: 'followup', source: subject }),
    debrief: (meetingId) => router.push({ pathname: '/debrief/new', params: { meetingId } }),
  };

  const offers = (standing.deeds ?? []).map((deed) =>
    draftId && MAKE_A_DRAFT.includes(deed)
      ? {
          label: t('brief.action.review'),
          onPress: () => openRecord({ collection: 'drafts', id: draftId }),
        }
      : { label: t(`brief.action.${deed}`), onPress: () => doings[deed](subject.id) },
  );
  const hasMainAction = offers.length > 0 || !standing.outcome;
  offers.push({ label: t(`brief.action.${standing.opening}`), onPress: () => openRecord(subject) });
  if (story) offers.push({ label: t('brief.action.openStory'), onPress: () => openRecord(story) });
  return (
    <>
      {offers.map((offer, index) => (
        <Chip key={offer.label} emphasis={hasMainAction && index === 0} {...offer} />
      ))}
    </>
  );
}
