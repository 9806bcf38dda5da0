import type { FetchMessageObject, ImapFlow, MessageStructureObject } from 'imapflow';

import { logFailure } from '../../log';
import type { Delivery } from '../message-record';
import { parsedHeaders, parseMail, type Mail } from '../parse-mail';
import { rangesOf, uidSetOf } from './cursor';

/** Only the start of a message is fetched, so its attachments cost nothing. */
const START_BYTES = 128 * 1024;

export type FetchedMail = Omit<Delivery, 'folder'> & { uid: number };

/** The parts of a message, without those of any message attached to it. */
function leavesOf(part: MessageStructureObject): MessageStructureObject[] {
  return part.type.startsWith('multipart/') ? (part.childNodes ?? []).flatMap(leavesOf) : [part];
}

/** The attachments of a long message, and its text if that comes after them. */
async function restOf(imap: ImapFlow, uid: number, mail: Mail): Promise<Partial<Mail>> {
  const outline = await imap.fetchOne(uid, { bodyStructure: true }, { uid: true });
  if (!outline || !outline.bodyStructure) return {};
  const parts = leavesOf(outline.bodyStructure);
  const attachmentNames = parts
    .filter(({ id, disposition }) => !id || disposition === 'attachment')
    .flatMap((part) => part.dispositionParameters?.filename ?? part.parameters?.name ?? []);
  const key = parts.find(
    ({ type, disposition }) => /^text\/(plain|html)$/.test(type) && disposition !== 'attachment',
  )?.part;
  if (mail.text || !key) return { attachmentNames };

  const bodyParts = [`${key}.mime`, { key, start: 0, maxLength: START_BYTES }];
  const body = (await imap.fetchOne(uid, { bodyParts }, { uid: true })) || undefined;
  const source = [`${key}.mime`, key].flatMap((name) => body?.bodyParts?.get(name) ?? []);
  return { attachmentNames, text: (await parseOrNull(Buffer.concat(source)))?.text ?? '' };
}

function parseOrNull(source: Buffer | undefined): Promise<Mail | null> {
  return parseMail(source ?? Buffer.alloc(0)).catch((error: unknown) => {
    logFailure('parsing a mail', error);
    return null;
  });
}

async function readFetched(
  imap: ImapFlow,
  fetched: FetchMessageObject,
): Promise<Pick<Delivery, 'mail' | 'hasText'> | null> {
  const whole = fetched.source && (await parseOrNull(fetched.source));
  // A message whose body cannot be parsed is still listed, from its headers.
  const mail = whole ?? (await parseOrNull(fetched.headers));
  if (!mail || !(mail.from || mail.subject)) return null;
  const isCut = whole && (fetched.size ?? 0) > START_BYTES;
  return {
    mail: isCut ? { ...mail, ...(await restOf(imap, fetched.uid, mail)) } : mail,
    hasText: Boolean(whole),
  };
}

/** Fetches from the open folder in one command. It only peeks, so nothing is marked as read. */
export async function fetchMail(
  imap: ImapFlow,
  uids: number[],
  { withText, now }: { withText: boolean; now: number },
): Promise<FetchedMail[]> {
  if (uids.length === 0) return [];
  const source = withText && { start: 0, maxLength: START_BYTES };
  const query = { flags: true, internalDate: true, size: withText, headers: parsedHeaders, source };
  const asked = new Set(uids);
  const answers: FetchMessageObject[] = [];
  for await (const answer of imap.fetch(uidSetOf(rangesOf(uids)), query, { uid: true })) {
    // A server may report flag changes in between.
    if (answer.headers && asked.delete(answer.uid)) answers.push(answer);
  }

  const found: FetchedMail[] = [];
  for (const answer of answers) {
    const read = await readFetched(imap, answer);
    if (!read) continue;
    const arrivedAt = new Date(answer.internalDate ?? NaN).getTime() || read.mail.sentAt || now;
    const isAnswered = answer.flags?.has('\\Answered') ?? false;
    found.push({ ...read, uid: answer.uid, receivedAt: Math.min(arrivedAt, now), isAnswered });
  }
  return found;
}
