import { detect } from 'chardet';

import { limits, MEGABYTE } from '@/constants/limits';
import { AppError } from '@/domain/app-error';

import { decodeText } from '../../decode-text';
import type { CardList } from './card-list';
import { readCsv } from './csv';
import { readVCards } from './vcard';

/** Reads an address book's export, as vCard or CSV by what it holds. */
export function readContactFile(bytes: Buffer): CardList {
  if (bytes.length > limits.contactFileBytes) {
    const megabytes = limits.contactFileBytes / MEGABYTE;
    throw new AppError('arbiter.import.errors.tooLarge', { megabytes });
  }
  const text = decodeText(bytes, detect(bytes));
  if (text.trim() === '') throw new AppError('arbiter.import.errors.noContacts');
  const list = /^[ \t]*BEGIN: ?VCARD/im.test(text) ? readVCards(text) : readCsv(text);
  if (list.cards.length + list.problems.length === 0)
    throw new AppError('arbiter.import.errors.noContacts');
  return list;
}
