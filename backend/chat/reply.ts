import { PassThrough } from 'node:stream';

import { AppError, problemOf } from '@/domain/app-error';
import { replyIdOf } from '@/domain/chat/replies';
import type { RecordPatch } from '@/types/records';

import { logFailure } from '../log';
import { reserveModelCall } from '../model/client';
import type { UserScope } from '../records/user-scope';
import { answerFromHelp } from './concierge';
import { answerInPillar } from './pillar-answer';
import { pillars } from './pillars';
import type { Asked } from './question';
import type { Turn } from './turn';

/**
 * Starts the reply and gives its text in pieces. The reply is finished and saved whether or not
 * anyone reads them, and the stream ends only then, which keeps the function running.
 */
export function streamReply(user: UserScope, asked: Asked | null): AsyncIterable<string> {
  const pieces = new PassThrough({ objectMode: true });
  const saved = Promise.resolve(asked && writeReply(user, asked, (added) => pieces.write(added)))
    .catch((error: unknown) => logFailure('chat reply', error))
    .finally(() => pieces.end());

  return (async function* read(): AsyncGenerator<string> {
    try {
      yield* pieces.iterator({ destroyOnReturn: false });
    } finally {
      await saved;
    }
  })();
}

async function writeReply(
  user: UserScope,
  asked: Asked,
  send: (added: string) => void,
): Promise<void> {
  const id = replyIdOf(asked.question.id);
  let sent = '';
  function onText(text: unknown): void {
    if (typeof text !== 'string' || text === sent || !text.startsWith(sent)) return;
    send(text.slice(sent.length));
    sent = text;
  }

  // A client's abort does not reach a function, and its request to stop may reach another instance.
  const stop = new AbortController();
  const unwatch = user
    .collection('chatMessages')
    .doc(id)
    .onSnapshot(
      (reply) => reply.get('status') === 'stopped' && stop.abort(),
      (error) => logFailure('chat stop', error),
    );
  const outcome = await answer({ ...asked, user, stopped: stop.signal, onText })
    .catch(failedReply)
    .finally(unwatch);

  await user.transact(async (transaction) => {
    const reply = await transaction.get('chatMessages', id);
    if (reply?.status === 'writing')
      transaction.update('chatMessages', id, { status: 'done', ...outcome });
    if (reply?.status === 'stopped') transaction.update('chatMessages', id, { text: sent });
  });
}

async function answer(turn: Turn): Promise<RecordPatch<'chatMessages'>> {
  await reserveModelCall(turn.user);
  const { pillar } = turn.question;
  if (pillar === 'concierge') return answerFromHelp(turn);
  return (await answerInPillar(turn, pillars[pillar])).reply;
}

function failedReply(error: unknown): RecordPatch<'chatMessages'> {
  if (!(error instanceof AppError)) logFailure('chat answer', error);
  return { status: 'failed', error: problemOf(error).code };
}

export function stopReply(user: UserScope, id: string): Promise<void> {
  return user.transact(async (transaction) => {
    const reply = await transaction.get('chatMessages', id);
    if (reply?.status === 'writing') transaction.update('chatMessages', id, { status: 'stopped' });
  });
}
