import { ReadableStream as NodeStream } from 'node:stream/web';

import { expect, test } from '@jest/globals';
import { initTRPC } from '@trpc/server';
import { fetchRequestHandler } from '@trpc/server/adapters/fetch';

import { createApiClient } from '@/lib/api';

const pieces = ['Grüße ', 'à ', '東京 😀'];

async function recordedReply() {
  const { router, procedure } = initTRPC.create({ isServer: true });
  const ask = procedure.mutation(async function* () {
    yield* pieces;
  });
  const response = await fetchRequestHandler({
    endpoint: '/trpc',
    router: router({ chat: { ask } }),
    req: new Request('https://api.example/trpc/chat.ask?batch=1', {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'trpc-accept': 'application/jsonl' },
      body: '{}',
    }),
  });
  return new Uint8Array(await response.arrayBuffer());
}

test("a reply that comes byte by byte is read whole through Expo's own streams", async () => {
  const bytes = await recordedReply();
  expect(ReadableStream).not.toBe(NodeStream);

  const body = ReadableStream.from(Array.from(bytes, (byte) => Uint8Array.of(byte)));
  const session = { store: { getState: () => ({}) }, cloud: async () => ({ idToken() {} }) };
  const api = createApiClient({ apiUrl: '', fetch: async () => ({ ok: true, body }) }, session);
  const heard = [];
  for await (const piece of await api.chat.ask.mutate()) heard.push(piece);
  expect(heard).toEqual(pieces);
});
