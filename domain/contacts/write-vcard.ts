import type { Contact } from '@/types/contact';

type Card = Pick<Contact, 'name' | 'emails' | 'company' | 'notes'>;

function escaped(text: string): string {
  return text.replace(/[\\,;]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
}

/** A line may have 75 bytes, and a character takes up to four. */
function folded(line: string): string {
  const parts = /^[ -~]*$/.test(line) ? line.match(/.{1,74}/g) : line.match(/[^]{1,18}/gu);
  return (parts ?? []).join('\r\n ');
}

function linesOf({ name, emails, company, notes }: Card): string[] {
  const givenNames = name.split(' ');
  const familyName = givenNames.pop() ?? '';
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `FN:${escaped(name)}`,
    `N:${escaped(familyName)};${escaped(givenNames.join(' '))};;;`,
    ...emails.map((email) => `EMAIL;TYPE=INTERNET:${escaped(email)}`),
    ...(company ? [`ORG:${escaped(company)}`] : []),
    ...(notes ? [`NOTE:${escaped(notes)}`] : []),
    'END:VCARD',
  ];
}

/** vCard 3.0, which every address book reads. */
export function contactsToVCard(contacts: readonly Card[]): string {
  return contacts
    .flatMap(linesOf)
    .map((line) => `${folded(line)}\r\n`)
    .join('');
}
