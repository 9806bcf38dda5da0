import path from 'node:path';

import express from 'express';

import { loadFolder } from '../../stack/load-folder';
import { listen, type HttpServer } from '../listen';
import type { LoopbackServer } from '../loopback-server';
import {
  dataOf,
  sendAnswer,
  sendToolCalls,
  type CompletionRequest,
  type ToolCall,
} from './protocol';

/** A file in tasks/, named after its task, that works an answer out of the task's data by rule. */
interface Task {
  answer: (data: unknown, request: CompletionRequest) => unknown;
}

export interface ModelServer extends HttpServer {
  requests: CompletionRequest[];
}

/**
 * Speaks the OpenAI chat protocol. A request that offers tools is the task `choose_tools`. A test
 * may hand in its own answers by task name; one that throws `{ status }` gives that HTTP status.
 */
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
    const name = body.tools ? 'choose_tools' : (body.response_format?.json_schema?.name ?? '');
    const answer = answers[name] ?? tasks.get(name.replaceAll('_', '-'))?.answer;
    try {
      const result = await answer?.(dataOf(body), body);
      if (body.tools) sendToolCalls(response, result as ToolCall[]);
      else await sendAnswer(response, JSON.stringify(result) ?? '', body);
    } catch (error) {
      const { status = 500, message = 'refused' } = error as Partial<Error & { status: number }>;
      response.status(status).json({ error: { message } });
    }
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
