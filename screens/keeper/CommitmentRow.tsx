import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { size, space } from '@/constants/theme';
import { isOpen } from '@/domain/commitments';
import type { CommitmentActions } from '@/hooks/use-commitment-actions';
import { useIsUnsent, useTable } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { openRecord } from '@/lib/navigation';
import type { Commitment } from '@/types/commitment';

import { PersonRow } from './PersonRow';
import { useCommitmentDetails } from './use-commitment-details';

const remove = {
  name: 'remove',
  label: 'common.delete',
  look: { icon: 'trash-2', tone: 'danger' },
} as const;
const whileOpen = [
  { name: 'done', label: 'keeper.actions.done', look: { icon: 'check', kind: 'primary' } },
  { name: 'chase', label: 'keeper.actions.chase', look: { icon: 'send' } },
  remove,
] as const;
const onceClosed = [
  { name: 'reopen', label: 'keeper.actions.reopen', look: { icon: 'rotate-ccw' } },
  remove,
] as const;

interface CommitmentRowProps {
  commitment: Commitment;
  actions: CommitmentActions;
}

export const CommitmentRow = memo(function CommitmentRow({
  commitment,
  actions,
}: CommitmentRowProps): ReactElement {
  const t = useText();
  const { id, contactId, text } = commitment;
  const personName = useTable('contacts', ({ byId }) => byId.get(contactId ?? '')?.name ?? '');
  const offered = isOpen(commitment) ? whileOpen : onceClosed;

  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const isSwiped = swipedId === id;
  // The list reuses a row for other commitments as it scrolls.
  useEffect(() => {
    if (swipedId && !isSwiped) swipeable.current?.close();
  }, [isSwiped, swipedId]);

  function run(name: (typeof offered)[number]['name']): void {
    swipeable.current?.reset();
    setSwipedId(null);
    actions[name](id);
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={size.touch}
      containerStyle={styles.swipeable}
      onSwipeableOpenStartDrag={() => setSwipedId(id)}
      onSwipeableClose={() => setSwipedId(null)}
      renderRightActions={() => (
        <Row style={[styles.actions, { width: offered.length * (size.touch + space.sm) }]}>
          {isSwiped &&
            offered.map(({ name, label, look }) => (
              <IconButton key={name} label={t(label)} onPress={() => run(name)} {...look} />
            ))}
        </Row>
      )}
    >
      <PersonRow
        title={text}
        name={personName}
        details={useCommitmentDetails(commitment)}
        isUnsent={useIsUnsent('commitments', id)}
        onPress={() => !isSwiped && openRecord({ collection: 'commitments', id })}
        accessibilityActions={offered.map(({ name, label }) => ({ name, label: t(label) }))}
        onAccessibilityAction={({ nativeEvent }) =>
          run(nativeEvent.actionName as (typeof offered)[number]['name'])
        }
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  swipeable: { overflow: 'visible' },
  actions: { justifyContent: 'flex-end' },
});
