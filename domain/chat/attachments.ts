import { limits, MEGABYTE } from '@/constants/limits';

import { AppError } from '../app-error';

/** What OpenAI-compatible servers accept. */
export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

/** How much of a document's text is kept with its message. */
export const ATTACHMENT_CHARACTERS = 100_000;

export function checkAttachmentSize(name: string, bytes: number): void {
  if (bytes > limits.attachmentBytes)
    throw new AppError('errors.fileTooLarge', {
      name,
      megabytes: limits.attachmentBytes / MEGABYTE,
    });
}
