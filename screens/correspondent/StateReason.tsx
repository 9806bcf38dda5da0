import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useText } from '@/hooks/use-text';
import type { Message } from '@/types/message';

type Reason = NonNullable<Message['stateReason']>;

const icons: Record<Reason, IconName> = {
  newsletter: 'rss',
  notification: 'bell',
  autoReply: 'repeat',
  bounce: 'alert-triangle',
  replied: 'corner-up-left',
  newerMail: 'layers',
  filed: 'archive',
  old: 'clock',
  byUser: 'check',
};

export function shownReason({ state, stateReason }: Message): Reason | null {
  return state === 'handled' || stateReason === 'bounce' ? stateReason : null;
}

export function StateReason({ reason }: { reason: Reason }): ReactElement {
  const t = useText();
  const tone = reason === 'bounce' ? 'danger' : 'gold';
  return (
    <Row>
      <Icon name={icons[reason]} size={14} tone={tone} />
      <Column grow>
        <Text size="caption" tone={tone}>
          {t(`mail.reason.${reason}`)}
        </Text>
      </Column>
    </Row>
  );
}
