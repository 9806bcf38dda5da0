import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { DEV_PROJECT, type Ports } from '../addresses';
import { localPath, projectRoot } from './paths';
import { requireEmulatorPrograms } from './prerequisites';
import { startProgram, type Program } from './program';

interface EmulatorOptions {
  ports: Ports;
  /** The backend's settings. Without them, only Auth and Firestore start. */
  backendSettings?: Record<string, string>;
  /** Where data is kept between runs. Without it, nothing is kept. */
  dataFolder?: string;
}

export function startEmulators({ ports, backendSettings, dataFolder }: EmulatorOptions): Program {
  requireEmulatorPrograms();
  const at = (port: number): object => ({ host: '127.0.0.1', port });
  // The CLI takes the folder of its config as the project's root.
  const config = path.join(projectRoot, `.firebase.${ports.app}.json`);
  writeFileSync(
    config,
    JSON.stringify({
      firestore: { rules: 'firestore.rules' },
      functions: { source: 'dev/backend', runtime: 'nodejs22' },
      emulators: {
        auth: at(ports.auth),
        firestore: { ...at(ports.firestore), websocketPort: ports.firestoreSocket },
        functions: at(ports.functions),
        hub: at(ports.hub),
        logging: at(ports.logging),
        eventarc: at(ports.eventarc),
        tasks: at(ports.tasks),
        ui: { enabled: false },
        singleProjectMode: false,
      },
    }),
  );

  const command = ['firebase', 'emulators:start', '-c', config, '--project', DEV_PROJECT];
  command.push('--only', backendSettings ? 'auth,firestore,functions' : 'auth,firestore');
  if (dataFolder) command.push('--export-on-exit', dataFolder);
  if (dataFolder && existsSync(dataFolder)) command.push('--import', dataFolder);

  // The CLI finds its hub through a temporary file per project, which two stacks must not share.
  const temporary = localPath('tmp', String(ports.app));
  mkdirSync(temporary, { recursive: true });
  const program = startProgram(`emulators-${ports.app}`, command, {
    FUNCTIONS_EMULATOR_PARALLEL: process.env.FUNCTIONS_EMULATOR_PARALLEL ?? '4',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    METADATA_SERVER_DETECTION: 'none',
    TMPDIR: temporary,
    ...backendSettings,
  });
  void program.ended.then(() => rmSync(config, { force: true }));
  return program;
}
