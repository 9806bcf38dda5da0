import { context } from 'esbuild';

import { projectRoot } from './paths';
import type { Running } from './program';

/** Builds the dev backend, and again on every change, which the Functions emulator picks up. */
export async function watchBackend(): Promise<Running> {
  const build = await context({
    absWorkingDir: projectRoot,
    entryPoints: ['dev/backend/index.ts'],
    outfile: 'dev/backend/dist/index.js',
    bundle: true,
    platform: 'node',
    packages: 'external',
    logLevel: 'error',
  });
  await build.rebuild();
  await build.watch();
  return { stop: () => build.dispose() };
}
