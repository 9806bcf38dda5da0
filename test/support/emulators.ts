import { loopbackCertificate } from '@/dev/stack/certificate';
import { startEmulators } from '@/dev/stack/emulators';
import { requireFreePorts } from '@/dev/stack/prerequisites';

import { emulatorPorts } from './ports';

export default async function setUpEmulators() {
  // Made here, so that test files do not race to make it.
  loopbackCertificate();
  if (process.env.DAYWARD_EMULATOR_PORT) return;

  await requireFreePorts(emulatorPorts);
  const emulators = startEmulators({ ports: emulatorPorts });
  await emulators.answers(`http://127.0.0.1:${emulatorPorts.firestore}`);
  await emulators.answers(`http://127.0.0.1:${emulatorPorts.auth}`);
  return emulators.stop;
}
