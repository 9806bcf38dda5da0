import type { AddressObject, ParsedMail, simpleParser } from 'mailparser';

import { automaticHeaders, automaticKindOf } from '@/domain/mail/automatic';
import { withoutQuotation } from '@/domain/mail/quotation';
import { oneLine } from '@/domain/one-line';
import { emailAddress } from '@/types/common';
import type { AutomaticKind } from '@/types/message';

import { readDate } from '../read-date';
import { htmlToText } from './html-text';

/** All that `parseMail` reads of a message's headers. */
export const parsedHeaders = [
  ...['from', 'to', 'cc', 'reply-to', 'subject', 'date', 'message-id', 'in-reply-to', 'references'],
  ...automaticHeaders,
];

export interface Person {
  name: string;
  email: string;
}

export interface Mail {
  from: Person | null;
  to: Person[];
  cc: Person[];
  replyTo: string | null;
  subject: string;
  sentAt: number | null;
  headerId: string | null;
  /** Oldest first, ending with the message that this one answers. */
  references: string[];
  /** Without quotation. */
  text: string;
  attachmentNames: string[];
  automatic: AutomaticKind | null;
}

function peopleIn(header: AddressObject | AddressObject[] | undefined): Person[] {
  return [header ?? []]
    .flat()
    .flatMap(({ value }) => value.flatMap((entry) => entry.group ?? entry))
    .map(({ name, address = '' }) => ({ name: oneLine(name), email: address.toLowerCase() }))
    .filter(({ email }) => email && emailAddress.safeParse(email).success);
}

function messageIdsIn(header: string): string[] {
  return header.match(/<[^<>\s]{1,250}>/g) ?? [];
}

/** Converted here, because the parser's own conversion wraps lines and lists every image. */
async function textOf({ text, html }: ParsedMail): Promise<string> {
  if (text?.trim() || !html) return text ?? '';
  return htmlToText(html);
}

let parser: Promise<{ simpleParser: typeof simpleParser }> | undefined;

/** Reads a whole message, its start, or only its headers. */
export async function parseMail(source: Buffer): Promise<Mail> {
  const library = await (parser ??= import('mailparser'));
  const parsed = await library.simpleParser(source, {
    skipHtmlToText: true,
    skipTextToHtml: true,
    keepCidLinks: true,
    ignoreEmbedded: true,
    checksumAlgo: false,
  });
  const header = (name: string): string => {
    const line = parsed.headerLines.find(({ key }) => key === name)?.line ?? '';
    return oneLine(line.slice(line.indexOf(':') + 1));
  };
  const [from = null] = peopleIn(parsed.from);
  const subject = oneLine(parsed.subject ?? '');
  const [parent] = messageIdsIn(header('in-reply-to'));

  return {
    from,
    to: peopleIn(parsed.to),
    cc: peopleIn(parsed.cc),
    replyTo: peopleIn(parsed.replyTo)[0]?.email ?? null,
    subject,
    // The parser gives the present time for a date that it cannot read.
    sentAt: readDate(header('date')),
    headerId: messageIdsIn(parsed.messageId ?? '')[0] ?? null,
    references: [...new Set([...messageIdsIn(header('references')), ...(parent ? [parent] : [])])],
    text: withoutQuotation(await textOf(parsed)),
    attachmentNames: parsed.attachments.flatMap(({ filename, related }) =>
      filename && !related ? [filename] : [],
    ),
    automatic: automaticKindOf({
      fromEmail: from?.email ?? header('from').toLowerCase(),
      subject,
      header,
    }),
  };
}
