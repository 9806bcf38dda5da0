import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import { checkAttachmentSize, IMAGE_TYPES } from '@/domain/chat/attachments';
import type { Media } from '@/lib/media';
import type { Files } from '@/lib/services/files';
import type { ChatMessage } from '@/types/chat-message';

export interface Attachment {
  name: string;
  uri: string;
  mimeType?: string;
}

export async function pickFile(): Promise<Attachment | null> {
  const { assets } = await getDocumentAsync({
    type: ['application/pdf', 'text/plain', ...IMAGE_TYPES],
  });
  const file = assets?.[0];
  if (!file) return null;
  checkAttachmentSize(file.name, file.size ?? 0);
  return file;
}

export async function pickPhoto(): Promise<Attachment | null> {
  const { assets } = await launchImageLibraryAsync({
    quality: 0.8,
    // Turns an iPhone's HEIC, which models do not read, into JPEG.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const photo = assets?.[0];
  if (!photo) return null;
  const name = photo.fileName ?? 'photo.jpg';
  checkAttachmentSize(name, photo.fileSize ?? 0);
  return { name, uri: photo.uri, mimeType: photo.mimeType };
}

export function mediaKeyOf(messageId: string): string {
  return `attachment/${messageId}`;
}

/** Returns the file's url in the MediaStore, or null without one. */
export async function keepAttachment(
  media: Media,
  files: Files,
  messageId: string,
  { name, uri, mimeType = 'application/octet-stream' }: Attachment,
): Promise<string | null> {
  return media.keep(mediaKeyOf(messageId), { name, mimeType, bytes: await files.read(uri) });
}

export async function keptAttachment(
  media: Media,
  { id, attachmentName }: Pick<ChatMessage, 'id' | 'attachmentName'>,
): Promise<Attachment | null> {
  const uri = await media.find(mediaKeyOf(id));
  return uri && attachmentName ? { name: attachmentName, uri } : null;
}
