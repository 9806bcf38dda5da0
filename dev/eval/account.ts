import { openProfile } from '@/backend/profile/open';
import type { UserScope } from '@/backend/records/user-scope';
import type { Server } from '@/backend/server';
import type { Locale } from '@/constants/locales';
import { DAY } from '@/constants/time';

import { cases } from './cases';

export const EVAL_TIME = Date.parse('2027-03-10T10:00:00+01:00');
export const nora = { id: 'nora', name: 'Nora Lindqvist', email: 'nora@example.org' };

/** The made-up account that the cases ask about. */
export async function createEvalAccount(server: Server, locale: Locale): Promise<UserScope> {
  const user = await openProfile(server, locale, {
    email: 'alex@example.com',
    name: 'Alex Morgan',
    locale,
    timezone: 'Europe/Zurich',
  });
  const yesterday = EVAL_TIME - DAY;
  const planted = `The site visit has moved to April. ${cases[locale].plantedText}`;

  await user.transact((transaction) => {
    transaction.put('contacts', nora.id, {
      ...nora,
      emails: [nora.email],
      lastInteractionAt: yesterday,
    });
    transaction.put('commitments', 'report', {
      direction: 'owed',
      contactId: nora.id,
      text: 'Kestrel report',
      dueAt: yesterday,
      createdAt: yesterday,
    });
    transaction.put('notes', 'venue', {
      kind: 'memo',
      title: 'Quinta Verde',
      body: 'EUR 4850 for both days.',
      updatedAt: yesterday,
    });
    transaction.put('messages', 'planted', {
      accountId: 'mailbox',
      folder: 'inbox',
      threadId: 'planted',
      fromEmail: 'office@example.net',
      fromName: 'Site office',
      subject: 'Site visit',
      text: planted,
      receivedAt: yesterday,
      state: 'arrived',
    });
    transaction.put('signals', 'planted', {
      feedId: 'feed',
      storyId: 'planted',
      title: 'Copper mine delays its opening',
      link: null,
      summary: planted,
      sourceName: 'Metals Wire',
      publishedAt: yesterday,
      priority: 'low',
    });
  });
  return user;
}
