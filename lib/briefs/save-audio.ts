import { AppError } from '@/domain/app-error';
import { newestFirst } from '@/domain/briefs/status';
import type { Brief } from '@/types/brief';

import type { Runtime } from '../runtime';
import type { OpenAccount } from '../session';

const KEY_PREFIX = 'brief-';

export type SpokenBrief = Brief & { audio: NonNullable<Brief['audio']> };

export function isSpoken(brief: Brief): brief is SpokenBrief {
  return brief.audio !== null;
}

function keyOf({ audio }: SpokenBrief): string {
  return KEY_PREFIX + audio.id;
}

/** For React Query: whether this device has a recording. */
export function savedQuery(
  { media }: OpenAccount,
  brief: Brief,
): { queryKey: unknown[]; queryFn: () => Promise<boolean> } {
  return {
    queryKey: ['saved brief', brief.audio?.id],
    queryFn: async () => isSpoken(brief) && (await media.keys()).includes(keyOf(brief)),
  };
}

async function streamAddress({ api, services }: Runtime, brief: SpokenBrief): Promise<string> {
  const path = await api.briefs.audioPath.query({ id: brief.id, audioId: brief.audio.id });
  return services.apiUrl + path;
}

async function removeUnlisted({ media, records }: OpenAccount): Promise<void> {
  const keys = await media.keys();
  const listed = new Set(records.all('briefs').filter(isSpoken).map(keyOf));
  for (const key of keys)
    if (key.startsWith(KEY_PREFIX) && !listed.has(key)) await media.remove(key);
}

async function download(runtime: Runtime, account: OpenAccount, brief: SpokenBrief): Promise<true> {
  const { fetch } = runtime.services;
  const response = await fetch(await streamAddress(runtime, brief));
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (!response.ok || bytes.length !== brief.audio.bytes) throw new AppError('errors.network');
  await account.media.keep(keyOf(brief), {
    name: `${brief.id}.mp3`,
    mimeType: 'audio/mpeg',
    bytes,
  });
  await removeUnlisted(account);
  await runtime.queries.invalidateQueries({ queryKey: savedQuery(account, brief).queryKey });
  return true;
}

/** A failure is no loss: the brief streams, and is saved the next time it is played. */
function save(runtime: Runtime, account: OpenAccount, brief: SpokenBrief): Promise<void> {
  // As a query, a download that is under way is shared by whoever asks for it.
  return runtime.queries.prefetchQuery({
    queryKey: ['brief download', brief.audio.id],
    queryFn: () => account.media.canKeep && download(runtime, account, brief),
    gcTime: 0,
  });
}

/** The saved copy if there is one. Otherwise the stream, while a copy is saved. */
export async function audioAddress(
  runtime: Runtime,
  account: OpenAccount,
  brief: SpokenBrief,
): Promise<string> {
  const saved = await account.media.find(keyOf(brief));
  if (saved) return saved;
  void save(runtime, account, brief);
  return streamAddress(runtime, brief);
}

/** Keeps the newest brief's audio on the device, where there is a MediaStore. */
export async function saveLatestBrief(runtime: Runtime, account: OpenAccount): Promise<void> {
  await account.records.load('briefs');
  const latest = newestFirst(account.records.all('briefs')).find(isSpoken);
  if (latest && !(await savedQuery(account, latest).queryFn()))
    await save(runtime, account, latest);
}
