import { randomUUID } from 'node:crypto';

import type { UserScope } from '@/backend/records/user-scope';
import { localeCodes } from '@/constants/locales';
import { AppError } from '@/domain/app-error';
import { translatorFor } from '@/locales';

import { portsFrom } from '../addresses';
import { emulatedServer } from '../backend/emulated-server';
import { startModel } from '../servers/model';
import { developerSettings, loopbackSettings } from '../settings';
import { startEmulators } from '../stack/emulators';
import { requireFreePorts } from '../stack/prerequisites';
import type { Running } from '../stack/program';
import { createEvalAccount, EVAL_TIME } from './account';
import { checksByKind, type Check } from './checks';

const STAND_IN_WARNING =
  'This ran against the stand-in, which is a set of rules and not a language model, so the scores say nothing about any model. Set MODEL_URL and MODEL_NAME in dev/.env to score a real one.';

const runningEmulatorPort = Number(process.env.DAYWARD_EMULATOR_PORT);
const ports = portsFrom(runningEmulatorPort || 8381);
const started: Running[] = [];

function explain(error: Error): string {
  return error instanceof AppError ? translatorFor('en')(error.code, error.params) : error.message;
}

async function score(title: string, checks: Check[]): Promise<string> {
  let passed = 0;
  for (const { subject, run } of checks) {
    const fault = await run().catch(explain);
    if (fault === null) passed += 1;
    else console.log(`Missed (${title}): ${subject}\n  ${fault}`);
  }
  return `${passed}/${checks.length}`;
}

async function openAccounts(settings: Record<string, string>): Promise<UserScope[]> {
  if (!runningEmulatorPort) {
    await requireFreePorts(ports);
    const emulators = startEmulators({ ports });
    started.push(emulators);
    await emulators.answers(`http://127.0.0.1:${ports.firestore}`);
  }
  const server = {
    ...emulatedServer(ports, settings, `demo-${randomUUID().slice(0, 8)}`),
    now: () => EVAL_TIME,
  };
  started.push({ stop: () => server.db.terminate() });
  return Promise.all(localeCodes.map((locale) => createEvalAccount(server, locale)));
}

async function evaluate(): Promise<void> {
  const own = developerSettings();
  const standIn = own.MODEL_URL ? null : await startModel();
  if (standIn) started.push(standIn);
  const users = await openAccounts({
    ...loopbackSettings(ports),
    ...own,
    ...(standIn && { MODEL_URL: standIn.url }),
  });

  const began = performance.now();
  const table: Record<string, Record<string, string>> = {};
  for (const [kind, checksFor] of Object.entries(checksByKind))
    for (const user of users) {
      const { locale } = user.profile;
      table[kind] = {
        ...table[kind],
        [locale]: await score(`${kind}, ${locale}`, checksFor(user)),
      };
    }

  console.table(table);
  const seconds = Math.round((performance.now() - began) / 1_000);
  console.log(
    standIn ? STAND_IN_WARNING : `Scored ${own.MODEL_NAME} at ${own.MODEL_URL} in ${seconds} s.`,
  );
}

async function stopAll(): Promise<void> {
  for (const running of started.splice(0).reverse()) await running.stop();
}

process.once('SIGINT', () => void stopAll().then(() => process.exit(130)));
evaluate()
  .catch((error: Error) => {
    console.error(explain(error));
    process.exitCode = 1;
  })
  .finally(stopAll);
