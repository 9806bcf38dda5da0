import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE } from '@/constants/time';

import { localPath, projectRoot } from './paths';
import { SetupError } from './prerequisites';

export interface Running {
  stop: () => Promise<void>;
}

export interface Program extends Running {
  log: string;
  /** Resolves with the exit code. */
  ended: Promise<unknown>;
  /** Waits for an address to answer with success, and fails if the program ends first. */
  answers: (url: string) => Promise<Response>;
}

export function startProgram(
  name: string,
  [command = '', ...args]: string[],
  environment: Record<string, string>,
): Program {
  mkdirSync(localPath('logs'), { recursive: true });
  const log = path.relative(projectRoot, localPath('logs', `${name}.log`));
  const output = openSync(path.join(projectRoot, log), 'w');
  // In a group of its own, so that Ctrl-C reaches it once, from `stop`, and it has time to save.
  const child = spawn(command, args, {
    cwd: projectRoot,
    env: { ...process.env, ...environment },
    stdio: ['ignore', output, output],
    detached: true,
  });
  const ended = once(child, 'exit').then(([code]: unknown[]) => code);
  const isRunning = (): boolean => child.exitCode === null && child.signalCode === null;

  return {
    log,
    ended,
    async answers(url) {
      const deadline = AbortSignal.timeout(10 * MINUTE);
      while (isRunning() && !deadline.aborted) {
        const response = await fetch(url, { signal: deadline }).catch(() => null);
        if (response?.ok) return response;
        if (response?.status === 500) break;
        await sleep(300);
      }
      throw new SetupError(`${url} did not answer: see ${log}.`);
    },
    async stop() {
      if (isRunning()) child.kill('SIGINT');
      await ended;
    },
  };
}
