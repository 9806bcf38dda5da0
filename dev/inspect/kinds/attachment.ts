import { readAttachment } from '@/backend/chat/attachment';

export async function inspect(bytes: Buffer): Promise<object> {
  const { text, isCut, image } = await readAttachment('attachment', bytes);
  return { text, isCut, imageType: image?.mediaType ?? null };
}
