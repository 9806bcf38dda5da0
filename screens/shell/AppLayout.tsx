import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ProfileContext } from '@/hooks/use-profile';
import { AccountContext, useSession } from '@/hooks/use-runtime';
import type { OpenAccount } from '@/lib/session';

import { NotificationOpener } from '../alerts/NotificationOpener';
import { PlayerProvider } from '../brief/PlayerProvider';
import { Tour } from '../tour/Tour';
import { OpeningScreen } from './OpeningScreen';
import { RefusedEditSheet } from './RefusedEditSheet';

const pageOptions = { headerShown: false } as const;
/** Pages that slide up. Above a true modal, iOS would turn each further page into a card. */
const modalOptions = {
  ...pageOptions,
  gestureEnabled: false,
  animation: 'slide_from_bottom',
} as const;

export function AppLayout(): ReactElement | null {
  const account = useSession((session) => session.account);
  return account && <SignedIn key={account.records.uid} account={account} />;
}

function SignedIn({ account }: { account: OpenAccount }): ReactElement {
  const profile = useStore(account.records.store, () => account.records.profile);
  if (!profile) return <OpeningScreen />;
  return (
    <AccountContext value={account}>
      <ProfileContext value={profile}>
        {profile.tourDone ? (
          <PlayerProvider>
            <Stack
              screenOptions={({ route }) =>
                route.name.startsWith('(modal)') ? modalOptions : pageOptions
              }
            >
              <Stack.Screen name="(tabs)" />
            </Stack>
            <NotificationOpener />
          </PlayerProvider>
        ) : (
          <Tour onDone={() => account.records.update('users', profile.id, { tourDone: true })} />
        )}
        <RefusedEditSheet />
      </ProfileContext>
    </AccountContext>
  );
}
