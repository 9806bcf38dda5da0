import { openFirebase } from '@/lib/device/firebase';
import type { Services } from '@/lib/services';

import { functionUrl, portsFrom } from '../addresses';
import { connectEmulators, emulatorOptions } from '../connect-emulators';

/** The stack of `npm run dev`, as a simulator or a phone with forwarded ports sees it. */
export function emulatedProject(): Pick<Services, 'apiUrl' | 'connect'> {
  const ports = portsFrom();
  return {
    apiUrl: functionUrl(ports, 'api'),
    connect: () => Promise.resolve(connectEmulators(ports, ...openFirebase(emulatorOptions))),
  };
}
