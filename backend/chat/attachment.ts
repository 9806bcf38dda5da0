import type { ImagePart } from 'ai';

import { AppError } from '@/domain/app-error';
import { ATTACHMENT_CHARACTERS, checkAttachmentSize, IMAGE_TYPES } from '@/domain/chat/attachments';

export interface AttachedFile {
  text: string;
  isCut: boolean;
  image?: ImagePart;
}

/** More than enough, in any encoding, for the characters that are kept. */
const TEXT_BYTES_READ = 4 * ATTACHMENT_CHARACTERS;
const NAMED_AS_BINARY = /\.(pdf|jpe?g|png|webp|gif)$/i;
const NAMED_AS_TEXT = /\.te?xt$/i;

/** Reads a PDF, a text file or an image. Throws an AppError that names the file. */
export async function readAttachment(name: string, bytes: Buffer): Promise<AttachedFile> {
  checkAttachmentSize(name, bytes.length);
  if (bytes.length === 0) throw new AppError('chat.attachment.empty', { name });

  const { fileTypeFromBuffer } = await import('file-type');
  // A text may begin with any letters, such as the "BM" that marks a bitmap.
  const mediaType = NAMED_AS_TEXT.test(name) ? undefined : (await fileTypeFromBuffer(bytes))?.mime;
  if (mediaType && IMAGE_TYPES.includes(mediaType))
    return { text: '', isCut: false, image: { type: 'image', image: bytes, mediaType } };
  if (mediaType === 'application/pdf') return kept(await pdfText(name, bytes));
  if (mediaType) throw new AppError('chat.attachment.unsupported', { name });
  if (NAMED_AS_BINARY.test(name)) throw new AppError('chat.attachment.damaged', { name });
  return kept(await plainText(name, bytes.subarray(0, TEXT_BYTES_READ)));
}

function kept(text: string): AttachedFile {
  return { text: text.slice(0, ATTACHMENT_CHARACTERS), isCut: text.length > ATTACHMENT_CHARACTERS };
}

function tidy(text: string): string {
  return text.replace(/\r\n?/g, '\n').normalize().trim();
}

async function plainText(name: string, bytes: Buffer): Promise<string> {
  const { decodeText } = await import('../decode-text');
  const { detect } = await import('chardet');
  const text = tidy(decodeText(bytes, detect(bytes)));
  if (text.includes('\0')) throw new AppError('chat.attachment.unsupported', { name });
  if (!text) throw new AppError('chat.attachment.empty', { name });
  return text;
}

/** Stops at the page that passes the limit, so that a long book is as quick as a report. */
async function pdfText(name: string, bytes: Buffer): Promise<string> {
  const { getResolvedPDFJS } = await import('unpdf');
  const { getDocument } = await getResolvedPDFJS();
  const loading = getDocument({ data: new Uint8Array(bytes), verbosity: 0 });
  let text = '';
  try {
    const pdf = await loading.promise;
    for (let page = 1; page <= pdf.numPages && text.length <= ATTACHMENT_CHARACTERS; page++) {
      const { items } = await (await pdf.getPage(page)).getTextContent();
      const runs = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''));
      text = tidy(`${text}\n\n${runs.join('')}`);
    }
  } catch (error) {
    const isLocked = (error as Error).name === 'PasswordException';
    throw new AppError(isLocked ? 'chat.attachment.locked' : 'chat.attachment.damaged', { name });
  } finally {
    await loading.destroy();
  }
  if (!text) throw new AppError('chat.attachment.textless', { name });
  return text;
}
