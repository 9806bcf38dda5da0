import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useRef, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ChatButton } from '@/components/ChatButton';
import { EmptyState } from '@/components/EmptyState';
import { TabHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { ListControls } from '@/components/Layout';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Spinner } from '@/components/Spinner';
import { searchContacts, sortByDrift } from '@/domain/contacts/order';
import { isQuiet } from '@/domain/drift';
import { useNow } from '@/hooks/use-now';
import { useIsReady, useRecords } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import type { Contact } from '@/types/contact';

import { ContactRow } from './ContactRow';
import { ProposalsCard } from './ProposalsCard';

const renderContact = ({ item }: { item: Contact }): ReactElement => <ContactRow contact={item} />;
const keyOf = ({ id }: Contact): string => id;
const openForm = (): void => router.push('/contact/new');
const openImport = (): void => router.push('/contact-import');

export function ArbiterScreen(): ReactElement {
  const t = useText();
  const now = useNow();
  const contacts = useRecords('contacts');
  const count = contacts.filter((contact) => isQuiet(contact, now)).length;
  const calm = t(contacts.length > 0 ? 'arbiter.nobodyQuiet' : 'arbiter.tagline');
  return (
    <Screen
      inTabs
      scroll={contacts.length === 0}
      header={
        <TabHeader
          overline={count > 0 ? t('alerts.counted.drift', { count }) : calm}
          title={t('common.tabs.arbiter')}
        >
          <IconButton icon="download" label={t('arbiter.import.title')} onPress={openImport} />
          <IconButton icon="user-plus" label={t('arbiter.add')} onPress={openForm} />
          <ChatButton label={t('arbiter.ask')} pillar="arbiter" />
        </TabHeader>
      }
    >
      {contacts.length > 0 ? <ContactList contacts={contacts} /> : <NoContacts />}
    </Screen>
  );
}

function ContactList({ contacts }: { contacts: readonly Contact[] }): ReactElement {
  const t = useText();
  const now = useNow();
  const list = useRef<FlashListRef<Contact>>(null);
  const [query, setQuery] = useState('');
  const sorted = useMemo(() => sortByDrift(contacts, now), [contacts, now]);
  const found = useMemo(() => searchContacts(sorted, query), [sorted, query]);

  function search(text: string): void {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setQuery(text);
  }

  return (
    <>
      <ListControls>
        <SearchField
          label={t('arbiter.search', { count: contacts.length })}
          value={query}
          onChangeText={search}
        />
      </ListControls>
      <List
        inTabs
        ref={list}
        data={found}
        keyExtractor={keyOf}
        renderItem={renderContact}
        ListHeaderComponent={query === '' ? ProposalsCard : null}
        ListEmptyComponent={NoMatch}
      />
    </>
  );
}

function NoMatch(): ReactElement {
  const t = useText();
  return (
    <EmptyState
      icon="search"
      title={t('arbiter.noMatch.title')}
      message={t('arbiter.noMatch.message')}
    >
      <Button kind="secondary" label={t('arbiter.form.new')} onPress={openForm} />
    </EmptyState>
  );
}

function NoContacts(): ReactElement {
  const t = useText();
  if (!useIsReady('contacts')) return <Spinner />;
  return (
    <>
      <ProposalsCard />
      <EmptyState
        icon="users"
        title={t('arbiter.empty.title')}
        message={t('arbiter.empty.message')}
      >
        <Button label={t('arbiter.empty.action')} onPress={openImport} />
      </EmptyState>
    </>
  );
}
