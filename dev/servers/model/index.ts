import path from 'node:path';

import express from 'express';

import { loadFolder } from '../../stack/load-folder';
import { listen, type HttpServer } from '../listen';
import type { LoopbackServer } from '../loopback-server';

export interface CompletionRequest {
  messages: { role: string; content: string }[];
  response_format?: { json_schema?: { name: string } };
}

/** A file in tasks/, named after its task, that works an answer out of the task's data by rule. */
interface Task {
  answer: (data: unknown) => unknown;
}

export interface ModelServer extends HttpServer {
  requests: CompletionRequest[];
}

/** Speaks the OpenAI chat protocol. A test may hand in its own answers, by task name. */
export async function startModel(
  port = 0,
  answers: Record<string, Task['answer']> = {},
): Promise<ModelServer> {
  const tasks = await loadFolder<Task>(path.join(__dirname, 'tasks'));
  const requests: CompletionRequest[] = [];
  const app = express().use(express.json({ limit: '32mb' }));
  app.post('/v1/chat/completions', async (request, response) => {
    const body = request.body as CompletionRequest;
    requests.push(body);
    const name = body.response_format?.json_schema?.name ?? '';
    const answer = answers[name] ?? tasks.get(name.replaceAll('_', '-'))?.answer;
    const content = JSON.stringify(
      await answer?.(JSON.parse(body.messages.at(-1)?.content ?? '{}')),
    );
    response.json({
      choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }],
    });
  });
  const server = await listen(app, port);
  return { ...server, url: `${server.url}/v1`, requests };
}

export const modelServer: LoopbackServer = {
  settings: (ports) => ({
    MODEL_URL: `http://127.0.0.1:${ports.model}/v1`,
    MODEL_NAME: 'stand-in',
  }),
  start: (ports) => startModel(ports.model),
};
