import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Row } from '@/components/Layout';
import { RowText } from '@/components/RowText';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';
import { openRecord } from '@/lib/navigation';
import type { Contact } from '@/types/contact';
import type { Meeting } from '@/types/meeting';

import { useMeetingWords } from './use-meeting-words';

function Person({ name, detail }: { name: string; detail: string }): ReactElement {
  return (
    <Row>
      <Avatar name={name} />
      <RowText title={name} detail={detail} />
    </Row>
  );
}

export function Attendees({ meeting }: { meeting: Meeting }): ReactElement {
  const t = useText();
  const now = useNow();
  const format = useFormat();
  const { contacts, guests, names } = useMeetingWords(meeting);
  const detailOf = ({ company, lastInteractionAt: at }: Contact): string =>
    [company, at && t('meetings.card.lastContact', { date: format.shortDate(at, now) })]
      .filter(Boolean)
      .join(' · ');
  return (
    <>
      <SectionLabel>{t('meetings.attendees')}</SectionLabel>
      {names === '' && <Text tone="muted">{t('meetings.card.nobody')}</Text>}
      {contacts.map((contact) => (
        <Touchable
          key={contact.id}
          role="link"
          label={`${contact.name}, ${detailOf(contact)}`}
          onPress={() => openRecord({ collection: 'contacts', id: contact.id })}
        >
          <Person name={contact.name} detail={detailOf(contact)} />
        </Touchable>
      ))}
      {guests.map(({ name, email }) => (
        <Person key={email} name={name || email} detail={name && name !== email ? email : ''} />
      ))}
    </>
  );
}
