import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { searchContacts, sortByLastContact } from '@/domain/contacts/order';
import { foldText } from '@/domain/fold-text';
import { useRecordLayer, useRecords } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';

import { Button } from './Button';
import { ChoiceRow, RowGroup } from './ListRows';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MOST_SHOWN = 20;

interface ContactSheetProps {
  title: string;
  chosenIds?: readonly string[];
  hiddenId?: string;
  /** Offers to make a contact of a name that matches nobody. */
  canAdd?: boolean;
  onPick: (contactId: string) => void;
  onClose: () => void;
  /** Shown under the search field. */
  children?: ReactNode;
}

/** Finds a contact. Before anything is typed it lists those most recently in touch. */
export function ContactSheet({
  title,
  chosenIds,
  hiddenId,
  canAdd,
  onPick,
  onClose,
  children,
}: ContactSheetProps): ReactElement {
  const t = useText();
  const records = useRecordLayer();
  const contacts = useRecords('contacts');
  const [query, setQuery] = useState('');
  const sorted = useMemo(
    () => sortByLastContact(contacts.filter(({ id }) => id !== hiddenId)),
    [contacts, hiddenId],
  );
  const found = searchContacts(sorted, query);
  const shown = found.slice(0, MOST_SHOWN);
  const name = query.trim();
  const isNewName = name !== '' && !shown.some((one) => foldText(one.name) === foldText(name));

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField
        label={t('arbiter.picker.search')}
        maxLength={200}
        value={query}
        onChangeText={setQuery}
      />
      {children}
      {shown.length > 0 ? (
        <RowGroup>
          {shown.map((contact) => (
            <ChoiceRow
              key={contact.id}
              title={contact.name}
              detail={contact.emails[0] ?? contact.company}
              checked={chosenIds?.includes(contact.id) ?? false}
              onChange={() => onPick(contact.id)}
            />
          ))}
        </RowGroup>
      ) : (
        <Text centered tone="muted">
          {t(name || !canAdd ? 'arbiter.picker.nobody' : 'arbiter.picker.typeName')}
        </Text>
      )}
      {found.length > shown.length && (
        <Text centered size="caption" tone="muted">
          {t('arbiter.picker.more')}
        </Text>
      )}
      {canAdd && isNewName && (
        <Button
          kind="secondary"
          icon="user-plus"
          label={t('arbiter.picker.add', { name })}
          onPress={() => onPick(records.create('contacts', { name }))}
        />
      )}
    </Sheet>
  );
}
