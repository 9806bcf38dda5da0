import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ContactPicker } from '@/components/ContactPicker';
import { DateField } from '@/components/DateField';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useText } from '@/hooks/use-text';
import { directionSchema } from '@/types/commitment';
import { debriefLimits } from '@/types/debrief';
import { FACT_CHARACTERS } from '@/types/fact';

import { lacksRecipient, type ReviewItem } from './review-items';

interface FindingSheetProps {
  item: ReviewItem;
  /** However the sheet is left, so that nothing typed is lost. */
  onDone: (item: ReviewItem) => void;
}

export function FindingSheet({ item: original, onDone }: FindingSheetProps): ReactElement {
  const t = useText();
  const [item, setItem] = useState(original);
  const [isDateUnreadable, setIsDateUnreadable] = useState(false);

  function finish(): void {
    if (item === original) return onDone(item);
    const text = item.text.trim();
    onDone({ ...item, text: text || original.text, ticked: text !== '' && !lacksRecipient(item) });
  }

  return (
    <Sheet title={t(`debrief.edit.${item.kind}`)} onClose={finish}>
      <TextField
        multiline
        label={t('debrief.wording')}
        value={item.text}
        maxLength={item.kind === 'facts' ? FACT_CHARACTERS : debriefLimits.itemCharacters}
        onChangeText={(text) => setItem({ ...item, text })}
      />
      {item.kind === 'commitments' && (
        <>
          <SegmentedTabs
            options={directionSchema.options.map((value) => ({
              value,
              label: t(`debrief.${value}`),
            }))}
            value={item.direction}
            onChange={(direction) => setItem({ ...item, direction })}
          />
          <DateField
            label={t('debrief.due')}
            value={item.dueAt}
            onChange={(dueAt, isUnreadable) => {
              setItem({ ...item, dueAt });
              setIsDateUnreadable(isUnreadable);
            }}
          />
        </>
      )}
      {item.kind !== 'notes' && (
        <ContactPicker
          label={t('debrief.person')}
          value={item.contactId}
          onChange={(contactId) => setItem({ ...item, contactId })}
        />
      )}
      <Button label={t('common.done')} disabled={isDateUnreadable} onPress={finish} />
    </Sheet>
  );
}
