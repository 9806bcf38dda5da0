import { onTestFinished } from 'vitest';

import { portsFrom, type Ports } from '@/dev/addresses';
import { addSampleData } from '@/dev/sample';
import { loopbackServers } from '@/dev/servers';
import { listen } from '@/dev/servers/listen';
import { loopbackSettings } from '@/dev/settings';

import { createBackend } from './backend';

async function freePorts() {
  const names = Object.keys(portsFrom());
  const holders = await Promise.all(names.map(() => listen(() => undefined)));
  await Promise.all(holders.map(({ stop }) => stop()));
  return Object.fromEntries(
    names.map((name, index) => [name, Number(new URL(holders[index].url).port)]),
  ) as Ports;
}

/** A backend with every loopback server running, and a user who has the sample account's records. */
export async function createLivedInBackend() {
  const ports = await freePorts();
  for (const { stop } of await Promise.all(loopbackServers.map(({ start }) => start(ports))))
    onTestFinished(() => stop());
  const backend = createBackend({ settings: loopbackSettings(ports) });
  const account = await backend.createUser();
  await addSampleData(account.user, ports);
  return { ...backend, ...account, ports };
}
