import { gzipSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { limits } from '@/constants/limits';
import { ATTACHMENT_CHARACTERS } from '@/domain/chat/attachments';
import { pdfOf, PIXEL } from '@/test/support/attachments';

import { readAttachment } from './attachment';

const TEXT = 'BMW zahlt für die Prüfung in Zürich 4.000 €.\nGrüße an Müller, schönes Wochenende.';

test.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 from Windows', Buffer.from(`\ufeff${TEXT.replace('\n', '\r\n')}\r\n`)],
  ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['Windows-1252', Buffer.from(TEXT.replace('€', '\x80'), 'latin1')],
  ['decomposed accents', Buffer.from(TEXT.normalize('NFD'))],
])('a text file in %s gives its text', async (_, bytes) => {
  expect((await readAttachment('Notes.TXT', bytes)).text).toBe(TEXT);
});

test('a PDF gives the text of every page, whatever its name', async () => {
  const pdf = await pdfOf(['The fee is 4,000.\nIt is due in May.', 'Notice is three months.']);
  expect(await readAttachment('scan', pdf)).toEqual({
    text: 'The fee is 4,000.\nIt is due in May.\n\nNotice is three months.',
    isCut: false,
  });
});

test('a very long text is cut, and says so', async () => {
  const { text, isCut } = await readAttachment(
    'log.txt',
    Buffer.alloc(limits.attachmentBytes, 'word '),
  );
  expect([text.length, isCut]).toEqual([ATTACHMENT_CHARACTERS, true]);
});

test('an image is known by its content', async () => {
  expect((await readAttachment('photo.jpg', PIXEL)).image.mediaType).toBe('image/png');
});

test.each([
  ['big.pdf', 'errors.fileTooLarge', () => Buffer.alloc(limits.attachmentBytes + 1)],
  ['cut.pdf', 'chat.attachment.damaged', async () => (await pdfOf(['Text'])).subarray(0, 200)],
  ['page.pdf', 'chat.attachment.damaged', () => Buffer.from('<html>Sign in</html>')],
  ['stub.png', 'chat.attachment.damaged', () => PIXEL.subarray(0, 10)],
  ['locked.pdf', 'chat.attachment.locked', () => pdfOf(['Text'], { locked: true })],
  ['scan.pdf', 'chat.attachment.textless', () => pdfOf([''])],
  ['blank.txt', 'chat.attachment.empty', () => Buffer.from(' \n')],
  ['notes.gz', 'chat.attachment.unsupported', () => gzipSync('Text')],
])('%s is refused by name as %s', async (name, code, bytes) => {
  await expect(readAttachment(name, await bytes())).rejects.toMatchObject({
    code,
    params: { name },
  });
});
