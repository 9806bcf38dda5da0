import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { functionUrl, type Ports } from './addresses';
import { loopbackServers } from './servers';

type SettingValues = Record<string, string>;

/** The backend's settings with every outside server on loopback. */
export function loopbackSettings(ports: Ports): SettingValues {
  const own = {
    PUBLIC_API_URL: functionUrl(ports, 'api'),
    APP_URL: `http://localhost:${ports.app}/`,
    SECRET_KEY: 'a key for development, and for nothing else',
  };
  return loopbackServers.reduce<SettingValues>(
    (all, server) => ({ ...all, ...server.settings(ports) }),
    own,
  );
}

/** What the developer has put in dev/.env, such as a real model's address. */
export function developerSettings(): SettingValues {
  const file = path.join(__dirname, '.env');
  return existsSync(file) ? (parseEnv(readFileSync(file, 'utf8')) as SettingValues) : {};
}
