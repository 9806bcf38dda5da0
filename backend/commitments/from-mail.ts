import pLimit from 'p-limit';

import { MINUTE } from '@/constants/time';
import { resolveDueDate } from '@/domain/due-dates/resolve';
import { chunk, groupBy } from '@/domain/lists';
import { mayReachModel } from '@/domain/mail/private-domains';
import { plainWording, spotPromises } from '@/domain/promises/spot';
import { COMMITMENT_CHARACTERS } from '@/types/commitment';
import type { SyncedMessage } from '@/types/message';
import type { NewRecord } from '@/types/records';

import { contactsByEmail } from '../contacts/lookup';
import { counterpartOf } from '../drafts/occasion';
import { learnFacts } from '../facts/learn';
import { derivedId } from '../keys';
import { askModel } from '../model/client';
import type { RecordReader } from '../records/read';
import type { UserScope } from '../records/user-scope';
import { mailPromisesTask } from './mail-task';
import { reserveReadings } from './model-share';

type Found = NewRecord<'suggestions'> & { id: string; mail: SyncedMessage };

const PROMISES_PER_MAIL = 5;
const CHARACTERS_FOR_MODEL = 4_000;
const READINGS_AT_ONCE = 4;
/** A slow model must not use up the time of the sync that waits for it. */
const TIME_FOR_READINGS = MINUTE;
const WRITES_PER_TRANSACTION = 200;

/** A promise in mail that the user only has in copy, or wrote to themselves, is not to them. */
function isBetweenUserAndAnother(mail: SyncedMessage): boolean {
  const isToUser = mail.to.some((address) => !mail.people.includes(address));
  return mail.people.includes(counterpartOf(mail).email) && (mail.folder === 'sent' || isToUser);
}

function foundIn(mail: SyncedMessage, zone: string): Found[] {
  if (mail.automatic || !isBetweenUserAndAnother(mail)) return [];
  const { name, email } = counterpartOf(mail);
  return spotPromises(mail.text)
    .slice(0, PROMISES_PER_MAIL)
    .map(({ sentence, duePhrase }) => ({
      // Not from the record's id, which changes when a mailbox is linked again.
      id: derivedId('suggestion', mail.headerId ?? `${email} ${mail.receivedAt}`, sentence),
      mail,
      direction: mail.folder === 'sent' ? 'owe' : 'owed',
      text: plainWording(sentence),
      quote: sentence,
      personName: name || email,
      personEmail: email,
      dueAt: resolveDueDate(duePhrase, mail.receivedAt, zone),
      messageId: mail.id,
      accountId: mail.accountId,
      createdAt: mail.receivedAt,
    }));
}

async function notYetSuggested(reader: RecordReader, found: Found[]): Promise<Found[]> {
  const fresh = new Map(found.map((one) => [one.id, one]));
  for (const { id } of await reader.getMany('suggestions', fresh.keys())) fresh.delete(id);
  return [...fresh.values()];
}

async function withContacts(user: UserScope, found: Found[]): Promise<Found[]> {
  const contacts = await contactsByEmail(
    user,
    found.map(({ personEmail }) => personEmail),
  );
  return found.map((one) => {
    const contact = contacts.get(one.personEmail);
    return contact ? { ...one, contactId: contact.id, personName: contact.name } : one;
  });
}

/** What the model turns down is kept as dismissed, so that it is not asked again. */
async function confirmed(user: UserScope, found: [Found, ...Found[]]): Promise<Found[]> {
  const [{ mail, contactId = null, personName }] = found;
  const task = mailPromisesTask(
    {
      writtenBy: mail.folder === 'sent' ? 'user' : 'contact',
      contact: { id: contactId, name: personName },
      subject: mail.subject,
      text: mail.text.slice(0, CHARACTERS_FOR_MODEL),
      sentences: found.map(({ quote }, index) => ({ number: index + 1, text: quote })),
    },
    user.profile.locale,
  );
  const { promises, facts } = await askModel(user, task);
  // Only the user's own words teach anything about the user.
  const trusted = facts.filter(({ subjectContactId: subject }) =>
    subject ? subject === contactId : mail.folder === 'sent',
  );
  await learnFacts(user, trusted, { collection: 'messages', id: mail.id });
  return found.map((one, index) => {
    const text = promises.find(({ number }) => number === index + 1)?.text.trim();
    return text
      ? { ...one, text: text.slice(0, COMMITMENT_CHARACTERS) }
      : { ...one, status: 'dismissed' };
  });
}

/** Mail that the model does not read, for whatever reason, keeps the spotter's verdict. */
async function readByModel(user: UserScope, found: Found[], synced: number): Promise<Found[]> {
  const byMail = groupBy(found, ({ mail }) => mail);
  const allowed = [...byMail.keys()].filter((mail) => mayReachModel(mail, user.profile));
  const chosen = new Set(allowed.slice(0, await reserveReadings(user, synced, allowed.length)));
  const deadline = user.server.now() + TIME_FOR_READINGS;
  const limit = pLimit(READINGS_AT_ONCE);
  const readings = [...byMail].map(([mail, own]) =>
    limit(() =>
      chosen.has(mail) && user.server.now() < deadline
        ? confirmed(user, own).catch(() => own)
        : own,
    ),
  );
  return (await Promise.all(readings)).flat();
}

/** Suggests the promises in newly synced mail. One that was ever suggested is left as it is. */
export async function suggestFromMail(
  user: UserScope,
  messages: readonly SyncedMessage[],
): Promise<void> {
  const withText = messages.filter(({ text }) => text);
  if (withText.length === 0) return;
  const spotted = withText.flatMap((mail) => foundIn(mail, user.profile.timezone));
  const fresh = await withContacts(user, await notYetSuggested(user, spotted));
  for (const batch of chunk(
    await readByModel(user, fresh, withText.length),
    WRITES_PER_TRANSACTION,
  )) {
    await user.transact(async (transaction) => {
      // The mailbox may have been disconnected while the model was reading.
      const linked = await transaction.getMany(
        'accounts',
        batch.map(({ mail }) => mail.accountId),
      );
      const wanted = batch.filter(({ accountId }) => linked.some(({ id }) => id === accountId));
      for (const one of await notYetSuggested(transaction, wanted))
        transaction.put('suggestions', one.id, one);
    });
  }
}
