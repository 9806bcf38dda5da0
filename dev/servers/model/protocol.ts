import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Response } from 'express';

/** Slow enough for a reply to be seen arriving. */
const PIECE = /[^]{1,12}/gu;
const PIECE_MS = 12;

export interface CompletionRequest {
  messages: { role: string; content: string | { type: string; text?: string }[] }[];
  response_format?: { json_schema?: { name: string; schema: object } };
  tools?: { function: { name: string } }[];
  stream?: boolean;
}

export interface ToolCall {
  name: string;
  input: object;
}

export function dataOf({ messages }: CompletionRequest): unknown {
  const content = messages.find(({ role }) => role === 'user')?.content;
  return JSON.parse((typeof content === 'string' ? content : content?.[0]?.text) ?? '{}');
}

function sendMessage(response: Response, message: object, reason = 'stop'): void {
  response.json({
    choices: [{ index: 0, finish_reason: reason, message: { role: 'assistant', ...message } }],
  });
}

export function sendToolCalls(response: Response, calls: ToolCall[]): void {
  if (calls.length === 0) return sendMessage(response, { content: 'ready' });
  const toolCalls = calls.map(({ name, input }) => ({
    id: randomUUID(),
    type: 'function',
    function: { name, arguments: JSON.stringify(input) },
  }));
  sendMessage(response, { content: null, tool_calls: toolCalls }, 'tool_calls');
}

export async function sendAnswer(
  response: Response,
  content: string,
  { stream }: CompletionRequest,
): Promise<void> {
  if (!stream) return sendMessage(response, { content });
  const send = (choice: object): boolean =>
    response.write(`data: ${JSON.stringify({ choices: [{ index: 0, ...choice }] })}\n\n`);

  response.type('text/event-stream');
  for (const piece of content.match(PIECE) ?? []) {
    if (response.destroyed) return;
    send({ delta: { role: 'assistant', content: piece } });
    await sleep(PIECE_MS);
  }
  send({ delta: {}, finish_reason: 'stop' });
  response.end('data: [DONE]\n\n');
}
