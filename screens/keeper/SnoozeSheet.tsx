import type { ReactElement } from 'react';

import { LinkRow, RowGroup } from '@/components/ListRows';
import { Sheet } from '@/components/Sheet';
import { startOfDayAhead } from '@/domain/commitments';
import { useNow } from '@/hooks/use-now';
import { useFormat, useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';

const choices = [
  ['tomorrow', 1],
  ['threeDays', 3],
  ['week', 7],
] as const;

interface SnoozeSheetProps {
  onPick: (days: number) => void;
  onClose: () => void;
}

export function SnoozeSheet({ onPick, onClose }: SnoozeSheetProps): ReactElement {
  const t = useText();
  const now = useNow();
  const format = useFormat();
  const { timezone } = useProfile();
  return (
    <Sheet title={t('keeper.actions.snooze')} onClose={onClose}>
      <RowGroup>
        {choices.map(([name, days]) => (
          <LinkRow
            key={name}
            title={t(`keeper.snooze.${name}`)}
            detail={format.longDate(startOfDayAhead(days, now, timezone))}
            onPress={() => onPick(days)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
