import type { ReactElement } from 'react';

import { isOpen, isOverdue } from '@/domain/commitments';
import { historyWith } from '@/domain/contacts/history';
import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { useRecords, useTable } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import type { Commitment } from '@/types/commitment';
import type { Contact } from '@/types/contact';

import { RecordLinks, type RecordLink } from './RecordLinks';

const historyIcons = { received: 'inbox', sent: 'send', met: 'calendar', kept: 'check' } as const;

export function ContactPromises({
  contact,
  direction,
}: {
  contact: Contact;
  direction: Commitment['direction'];
}): ReactElement {
  const t = useText();
  const format = useFormat();
  const now = useNow();
  const open = useTable('commitments', ({ all }) =>
    all
      .filter((one) => one.contactId === contact.id && one.direction === direction && isOpen(one))
      .sort((a, b) => (a.dueAt ?? Number.MAX_SAFE_INTEGER) - (b.dueAt ?? Number.MAX_SAFE_INTEGER)),
  );
  const links = open.map((commitment): RecordLink => {
    const { id, text, dueAt } = commitment;
    const isLate = isOverdue(commitment, now);
    return {
      source: { collection: 'commitments', id },
      icon: isLate ? 'alert-circle' : 'check-square',
      title: text,
      detail:
        dueAt === null
          ? t('arbiter.person.undated')
          : t(isLate ? 'arbiter.person.overdue' : 'arbiter.person.due', {
              date: format.shortDate(dueAt, now),
            }),
    };
  });
  return <RecordLinks label={t(`arbiter.person.${direction}`)} links={links} />;
}

export function ContactDrafts({ contact }: { contact: Contact }): ReactElement {
  const t = useText();
  const format = useFormat();
  const now = useNow();
  const drafts = useTable('drafts', ({ all }) =>
    all
      .filter(
        ({ contactId, toEmail, status }) =>
          status !== 'rejected' && (contactId === contact.id || contact.emails.includes(toEmail)),
      )
      .sort((a, b) => b.createdAt - a.createdAt),
  );
  const links = drafts.map(({ id, subject, status, createdAt, decidedAt }): RecordLink => {
    const state = t(status === 'pending' ? 'arbiter.person.pending' : `drafts.status.${status}`);
    return {
      source: { collection: 'drafts', id },
      icon: 'edit-3',
      title: subject || t('arbiter.person.untitled'),
      detail: `${state} · ${format.ago(decidedAt ?? createdAt, now)}`,
    };
  });
  return <RecordLinks label={t('arbiter.person.drafts')} links={links} />;
}

export function ContactHistory({ contact }: { contact: Contact }): ReactElement {
  const t = useText();
  const format = useFormat();
  const now = useNow();
  const sources = {
    messages: useRecords('messages'),
    meetings: useRecords('meetings'),
    commitments: useRecords('commitments'),
  };
  const links = historyWith(contact, sources, now).map(({ kind, source, title, at }) => ({
    source,
    icon: historyIcons[kind],
    title: title || t('arbiter.person.untitled'),
    detail: `${t(`arbiter.history.${kind}`)} · ${format.ago(at, now)}`,
  }));
  return <RecordLinks label={t('arbiter.history.title')} links={links} />;
}
