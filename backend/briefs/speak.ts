import { AppError } from '@/domain/app-error';
import type { BriefSection } from '@/types/brief';

import { derivedId } from '../keys';
import { logFailure } from '../log';
import type { UserScope } from '../records/user-scope';
import { narrate } from './audio/narrate';
import { voiceFor } from './audio/speech';
import { putAudio } from './audio/store';

function wording(sections: BriefSection[]): string {
  return sections.map(({ text }) => text).join('\n');
}

/** Records a stored brief's text. The audio and the status `ready` arrive in one write. */
export async function speakBrief(
  user: UserScope,
  briefId: string,
  sections: BriefSection[],
): Promise<void> {
  const { settings, now } = user.server;
  const voice = voiceFor(settings, user.profile);
  const { mp3, ...timings } = await narrate(settings, voice, sections).catch((error: unknown) => {
    logFailure('speech', error);
    throw new AppError('brief.errors.speech');
  });

  await user.transact(async (transaction) => {
    const brief = await transaction.get('briefs', briefId);
    // Another run may have recorded or rewritten it meanwhile.
    if (!brief || brief.audio || wording(brief.sections) !== wording(sections)) return;
    const audioId = derivedId(briefId, brief.changedAt, voice);
    const bytes = mp3.length;
    putAudio(user, transaction, { uid: user.uid, briefId, audioId, bytes }, mp3);
    transaction.update('briefs', briefId, {
      ...timings,
      status: 'ready',
      audio: { id: audioId, bytes, savedAt: now() },
    });
  });
}

/** Has another go at a brief that has its text and no voice. */
export async function resumeBrief(user: UserScope, id: string): Promise<void> {
  const unspoken = await user.transact(async (transaction) => {
    const brief = await transaction.require('briefs', id);
    if (brief.status === 'ready') return null;
    transaction.update('briefs', id, { status: 'pending', createdAt: user.server.now() });
    return brief;
  });
  if (unspoken) await speakBrief(user, id, unspoken.sections);
}
