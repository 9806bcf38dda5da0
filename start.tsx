import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { attachBackgroundWork } from '@/lib/background/attach';
import { attachNotifications } from '@/lib/notifications/attach';
import { attachProfile } from '@/lib/profile';
import { createRuntime } from '@/lib/runtime';
import type { Services } from '@/lib/services';
import { hideToast } from '@/lib/toast';
import { Providers } from '@/screens/shell/Providers';

import { routes } from './routes';

/** Every entry point ends here, with the services of its platform. */
export function start(services: Services): void {
  const runtime = createRuntime(services);
  attachProfile(runtime);
  attachNotifications(runtime);
  attachBackgroundWork(runtime);
  runtime.session.whileSignedIn(() => hideToast);

  registerRootComponent(function Dayward(): ReactElement {
    return (
      <Providers runtime={runtime}>
        <ExpoRoot context={routes} />
      </Providers>
    );
  });
}
