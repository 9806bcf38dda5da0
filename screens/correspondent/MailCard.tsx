import { useState, type ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Divider, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { RowText } from '@/components/RowText';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';
import type { Message } from '@/types/message';

/** Always plain text, so that nothing in a mail can load or run. */
function MailContent({ message }: { message: Message }): ReactElement {
  const t = useText();
  const { fromEmail, to, cc, replyTo, text, textKept, attachmentNames } = message;
  const addressLines = [
    ['from', fromEmail],
    ['to', to.join(', ')],
    ['cc', cc.join(', ')],
    ['replyTo', replyTo === fromEmail ? '' : (replyTo ?? '')],
  ] as const;
  return (
    <>
      <Column>
        {addressLines
          .filter(([, addresses]) => addresses)
          .map(([name, addresses]) => (
            <Text key={name} selectable size="caption" tone="muted">
              {t(`mail.headers.${name}`, { addresses })}
            </Text>
          ))}
      </Column>
      <Divider />
      {Boolean(text) && (
        <Text selectable size="reading">
          {text}
        </Text>
      )}
      {textKept !== 'all' && <Notice>{t(`mail.textKept.${textKept}`)}</Notice>}
      {textKept === 'all' && !text && <Notice>{t('mail.noNewText')}</Notice>}
      {[...new Set(attachmentNames)].map((name) => (
        <Row key={name}>
          <Icon name="paperclip" size={14} tone="muted" />
          <Column grow>
            <Text size="caption" tone="muted">
              {name}
            </Text>
          </Column>
        </Row>
      ))}
    </>
  );
}

export function MailCard({
  message,
  isMain,
}: {
  message: Message;
  isMain?: boolean;
}): ReactElement {
  const t = useText();
  const format = useFormat();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(Boolean(isMain));
  const name = message.fromName || message.fromEmail || t('mail.unknownSender');
  const sender = message.folder === 'sent' ? t('mail.you') : name;
  const when = `${format.day(message.receivedAt, now)} · ${format.time(message.receivedAt)}`;
  return (
    <Card highlighted={isMain}>
      <Touchable
        label={`${sender}, ${when}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Row gap="md">
          <Avatar name={name} />
          <RowText title={sender} detail={when} titleLines={2} />
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
        </Row>
      </Touchable>
      {isOpen && <MailContent message={message} />}
      {!isOpen && Boolean(message.snippet) && (
        <Text tone="muted" numberOfLines={2}>
          {message.snippet}
        </Text>
      )}
    </Card>
  );
}
