import { DAY } from '@/constants/time';
import { learnCadence } from '@/domain/contacts/cadence';
import { chunk, groupBy } from '@/domain/lists';
import type { SyncedMessage } from '@/types/message';

import { inTurn } from '../in-turn';
import type { UserScope } from '../records/user-scope';
import { correspondentId, correspondentsOf, type Correspondent } from './correspondents';
import { recordInteractions } from './interactions';
import { contactsByEmail } from './lookup';

const PEOPLE_PER_TRANSACTION = 150;
const DAYS_REMEMBERED = 40;
/** Mail to more people than this is an announcement, and proposes none of them. */
const MOST_PERSONAL_RECIPIENTS = 10;
const NOT_A_PERSON =
  /^(?:[^@]*(?:no[-_.]?reply|do[-_.]?not[-_.]?reply|unsubscribe)[^@]*|(?:reply|bounces?)[-+][^@]*|mailer-daemon|postmaster|notifications?|support|billing)@/;

interface Exchange {
  email: string;
  name: string;
  at: number;
  isWrittenTo: boolean;
}

/** Mail moves its contacts' last interaction, and proposes the others whom the user wrote to. */
export async function learnFromMail(
  user: UserScope,
  messages: readonly SyncedMessage[],
): Promise<void> {
  const exchanges = messages
    .flatMap(exchangesOf)
    .filter(({ email }) => email !== user.profile.email);
  const contacts = await contactsByEmail(
    user,
    exchanges.map(({ email }) => email),
  );
  await recordInteractions(
    user,
    exchanges.flatMap(({ email, at }) => {
      const contact = contacts.get(email);
      return contact ? { contactId: contact.id, at } : [];
    }),
  );
  const strangers = groupBy(
    exchanges.filter(({ email }) => !contacts.has(email) && !NOT_A_PERSON.test(email)),
    ({ email }) => correspondentId(email),
  );
  for (const some of chunk([...strangers], PEOPLE_PER_TRANSACTION))
    await inTurn(`${user.uid}/proposals`, () => propose(user, some));
}

function exchangesOf(message: SyncedMessage): Exchange[] {
  const {
    automatic,
    folder,
    fromEmail,
    fromName,
    to,
    toNames,
    cc,
    people,
    receivedAt: at,
  } = message;
  if (automatic) return [];
  const exchanges =
    folder === 'inbox'
      ? [{ email: fromEmail, name: fromName, at, isWrittenTo: false }]
      : [...to, ...cc].map((email, index) => ({
          email,
          name: toNames[index] ?? '',
          at,
          isWrittenTo: index < to.length && to.length <= MOST_PERSONAL_RECIPIENTS,
        }));
  return exchanges.filter(({ email }) => people.includes(email));
}

function withExchanges(known: Correspondent | undefined, exchanges: Exchange[]): Correspondent {
  const days = [...(known?.days ?? []), ...exchanges.map(({ at }) => Math.floor(at / DAY))];
  const names = [known?.name ?? '', ...exchanges.map(({ name }) => name.trim().slice(0, 200))];
  return {
    name: names.filter((name) => !name.includes('@')).sort((a, b) => b.length - a.length)[0] ?? '',
    lastAt: Math.max(known?.lastAt ?? 0, ...exchanges.map(({ at }) => at)),
    days: [...new Set(days)].sort((a, b) => b - a).slice(0, DAYS_REMEMBERED),
    isWrittenTo: Boolean(known?.isWrittenTo) || exchanges.some(({ isWrittenTo }) => isWrittenTo),
  };
}

function propose(user: UserScope, people: [string, [Exchange, ...Exchange[]]][]): Promise<void> {
  const ids = people.map(([id]) => id);
  const correspondents = correspondentsOf(user);
  return user.transact(async (transaction) => {
    const known = await transaction.firestore.getAll(...ids.map((id) => correspondents.doc(id)));
    const proposals = await transaction.getMany('contactProposals', ids);
    const decided = new Set(
      proposals.filter(({ status }) => status !== 'open').map(({ id }) => id),
    );
    people.forEach(([id, exchanges], index) => {
      if (decided.has(id)) return;
      const person = withExchanges(known[index]?.data() as Correspondent | undefined, exchanges);
      transaction.firestore.set(correspondents.doc(id), person);
      if (!person.isWrittenTo) return;
      const [{ email }] = exchanges;
      transaction.put('contactProposals', id, {
        name: person.name || email.slice(0, 200),
        email,
        lastInteractionAt: Math.min(person.lastAt, user.server.now()),
        cadenceDays: learnCadence(person.days),
        daysInTouch: person.days.length,
      });
    });
  });
}
