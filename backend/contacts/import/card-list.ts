import { limits } from '@/constants/limits';
import { AppError } from '@/domain/app-error';
import { hasBrokenAddress, splitAddresses } from '@/domain/contacts/addresses';
import { oneLine } from '@/domain/one-line';
import type { Card, CardProblem } from '@/types/contact';

const LONGEST_NAME = 200;
const LONGEST_NOTES = 10_000;
const MOST_ADDRESSES = 20;
const LONGEST_ADDRESS_FIELD = 2_000;
const LONGEST_LABEL = 60;

export interface RawCard {
  name: string;
  emails: string[];
  company: string;
  notes: string;
}

function tidy(text: string): string {
  return oneLine(text.replace(/[\u200b\ufeff]/g, '')).normalize();
}

/** Collects what a reader finds, so that both formats are cleaned and limited alike. */
export class CardList {
  readonly cards: Card[] = [];
  readonly problems: CardProblem[] = [];

  /** `source` names the card to the user when it has neither a name nor an address. */
  add(line: number, raw: RawCard, source: string): void {
    const name = tidy(raw.name);
    const company = tidy(raw.company);
    const notes = raw.notes.replace(/\r\n?/g, '\n').trim();
    const fields = raw.emails.filter(Boolean).map((text) => text.slice(0, LONGEST_ADDRESS_FIELD));
    const broken = fields.filter(hasBrokenAddress);
    const { addresses } = splitAddresses(fields.filter((text) => !broken.includes(text)).join(' '));
    if (!name && !company && addresses.length === 0) return this.report(line, source, 'empty');

    const label = name || addresses[0] || company;
    if (broken.length > 0) this.report(line, label, 'address');
    if (notes.length > LONGEST_NOTES || addresses.length > MOST_ADDRESSES)
      this.report(line, label, 'shortened');
    if (this.cards.length === limits.contactsPerImport)
      throw new AppError('arbiter.import.errors.tooMany', { most: limits.contactsPerImport });
    this.cards.push({
      name: name.slice(0, LONGEST_NAME) || null,
      emails: addresses.slice(0, MOST_ADDRESSES),
      company: company.slice(0, LONGEST_NAME),
      notes: notes.slice(0, LONGEST_NOTES),
    });
  }

  report(line: number, label: string, reason: CardProblem['reason']): void {
    this.problems.push({ line, label: tidy(label).slice(0, LONGEST_LABEL), reason });
  }
}
