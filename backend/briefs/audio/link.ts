import { z } from 'zod';

import { HOUR } from '@/constants/time';

import { isSignedBy, sign } from '../../keys';
import type { Server } from '../../server';
import type { Recording } from './store';

export const AUDIO_PATH = '/audio/brief.mp3';

const PURPOSE = 'brief audio';
const LINK_LASTS_MS = HOUR;

const linkSchema = z.object({ grant: z.base64url(), signature: z.string() });

/** An address that plays without a token, since system players cannot send one. */
export function audioLink({ settings, now }: Server, recording: Recording): string {
  const granted = JSON.stringify({ recording, expiresAt: now() + LINK_LASTS_MS });
  const grant = Buffer.from(granted).toString('base64url');
  return `${AUDIO_PATH}?grant=${grant}&signature=${sign(settings, PURPOSE, grant)}`;
}

/** Null unless the link is ours and still good. */
export function linkedRecording({ settings, now }: Server, query: unknown): Recording | null {
  const { data: link } = linkSchema.safeParse(query);
  if (!link || !isSignedBy(settings, PURPOSE, link.grant, link.signature)) return null;
  const { recording, expiresAt } = JSON.parse(Buffer.from(link.grant, 'base64url').toString()) as {
    recording: Recording;
    expiresAt: number;
  };
  return expiresAt > now() ? recording : null;
}
