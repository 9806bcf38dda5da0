import path from 'node:path';

import express from 'express';

import { listen } from '../servers/listen';
import { localPath, projectRoot } from './paths';
import { SetupError } from './prerequisites';
import { startProgram, type Program, type Running } from './program';

const expo = [process.execPath, path.join(projectRoot, 'node_modules/expo/bin/cli')];
const expoEnvironment = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  CI: 'false',
};

export function startBundler(port: number): Program {
  return startProgram(
    `app-${port}`,
    [...expo, 'start', '--port', String(port), 'dev/web'],
    expoEnvironment,
  );
}

/** Asks for the page and its bundle, so that the first visit does not wait for a build. */
export async function warmBundler(bundler: Program, port: number): Promise<void> {
  const origin = `http://localhost:${port}`;
  const page = await (await bundler.answers(origin)).text();
  const bundle = /<script src="([^"]+)"/.exec(page)?.[1] ?? '';
  await (await bundler.answers(origin + bundle.replaceAll('&amp;', '&'))).arrayBuffer();
}

/** Serves a release build of an Expo project: what the browser tests and the benchmark run. */
export async function serveRelease(port: number, project = 'dev/web'): Promise<Running> {
  const root = localPath('web', String(port));
  const build = startProgram(
    `app-${port}`,
    [...expo, 'export', '-p', 'web', '--output-dir', root, project],
    expoEnvironment,
  );
  if ((await build.ended) !== 0) throw new SetupError(`The app did not build: see ${build.log}.`);
  const site = express().use(express.static(root), (_request, response) =>
    response.sendFile('index.html', { root }),
  );
  return listen(site, port);
}
