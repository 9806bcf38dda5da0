import { parseArgs } from 'node:util';

import { SECOND } from '@/constants/time';

import { functionUrl, portsFrom } from './addresses';
import { emulatedServer } from './backend/emulated-server';
import { serveDevPage } from './page';
import { createSampleAccount } from './sample';
import { loopbackServers } from './servers';
import { developerSettings, loopbackSettings } from './settings';
import { watchBackend } from './stack/backend-build';
import { loopbackCertificate } from './stack/certificate';
import { startEmulators } from './stack/emulators';
import { localPath } from './stack/paths';
import { requireEmulatorPrograms, requireFreePorts, SetupError } from './stack/prerequisites';
import type { Running } from './stack/program';
import { serveRelease, startBundler, warmBundler } from './stack/web-app';
import { testLogin } from './test-login';

const { values: options } = parseArgs({
  options: {
    /** Keeps no data, ignores dev/.env and contacts nothing beyond loopback. */
    isolated: { type: 'boolean' },
    /** Serves a release build in place of the bundler. */
    release: { type: 'boolean' },
  },
});
const ports = portsFrom(Number(process.env.DAYWARD_PORT) || undefined);
const running: Running[] = [];

function stopLater<Part extends Running>(part: Part): Part {
  running.push(part);
  return part;
}

async function startBackend(): Promise<void> {
  const settings = {
    ...loopbackSettings(ports),
    ...(options.isolated ? { LOOPBACK_ONLY: 'true' } : developerSettings()),
    LOOPBACK_CERTIFICATE: loopbackCertificate().cert,
  };
  stopLater(await watchBackend());
  const dataFolder = options.isolated ? undefined : localPath('data');
  const emulators = stopLater(startEmulators({ ports, backendSettings: settings, dataFolder }));
  await Promise.all(loopbackServers.map(async ({ start }) => stopLater(await start(ports))));
  await emulators.answers(`${functionUrl(ports, 'api')}/health`);
  await createSampleAccount(emulatedServer(ports, settings), ports);
  await emulators.answers(functionUrl(ports, 'tick'));
  setInterval(() => void fetch(functionUrl(ports, 'tick')).catch(() => undefined), 10 * SECOND);
}

async function startApp(): Promise<void> {
  if (options.release) stopLater(await serveRelease(ports.app));
  else await warmBundler(stopLater(startBundler(ports.app)), ports.app);
}

async function startAll(): Promise<void> {
  requireEmulatorPrograms();
  await requireFreePorts(ports);
  console.log('Starting the emulators, the loopback servers and the app...');
  await Promise.all([startBackend(), startApp()]);
  // Last, so that its answer tells a test runner that everything is up.
  stopLater(await serveDevPage(ports));
  console.log(`
Dayward is running at http://localhost:${ports.app}

  Test login    ${testLogin.email} / ${testLogin.password}
  Caught mail   http://localhost:${ports.devPage}
  Logs          .dayward/logs

Ctrl-C stops everything${options.isolated ? '' : ' and keeps the data'}.`);
}

let stopping: Promise<never> | undefined;

function stopAll(exitCode: number): void {
  stopping ??= Promise.allSettled(running.map(({ stop }) => stop())).then(() =>
    process.exit(exitCode),
  );
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAll(0));

startAll().catch((error: unknown) => {
  if (!stopping) console.error(error instanceof SetupError ? error.message : error);
  stopAll(1);
});
