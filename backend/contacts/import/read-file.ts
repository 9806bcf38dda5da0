import { analyse } from 'chardet';
import { decodeBuffer } from 'encoding-sniffer';

import { limits, MEGABYTE } from '@/constants/limits';
import { AppError } from '@/domain/app-error';

import type { CardList } from './card-list';
import { readCsv } from './csv';
import { readVCards } from './vcard';

/** Names are too short a text to tell other code pages from these. */
const EXPORT_ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'ISO-8859-1', 'windows-1252'];

/** Reads an address book's export, as vCard or CSV by what it holds. */
export function readContactFile(bytes: Buffer): CardList {
  if (bytes.length > limits.contactFileBytes) {
    const megabytes = limits.contactFileBytes / MEGABYTE;
    throw new AppError('arbiter.import.errors.tooLarge', { megabytes });
  }
  const likeliest = analyse(bytes).find(({ name }) => EXPORT_ENCODINGS.includes(name));
  const text = decodeBuffer(bytes, { defaultEncoding: likeliest?.name });
  if (text.trim() === '') throw new AppError('arbiter.import.errors.noContacts');
  const list = /^[ \t]*BEGIN: ?VCARD/im.test(text) ? readVCards(text) : readCsv(text);
  if (list.cards.length + list.problems.length === 0)
    throw new AppError('arbiter.import.errors.noContacts');
  return list;
}
