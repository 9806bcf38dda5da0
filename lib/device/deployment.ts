import { firebaseCloud } from '../firebase/cloud';
import type { Services } from '../services';
import { openFirebase } from './firebase';

function required(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} was not set when the app was built. See docs/deploy.md.`);
  return value;
}

/** The Firebase project that the app was built for. */
export function deployedProject(): Pick<Services, 'apiUrl' | 'connect'> {
  const projectId = required(
    'EXPO_PUBLIC_FIREBASE_PROJECT',
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT,
  );
  const apiKey = required('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY);
  return {
    apiUrl: required('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL),
    connect: () => Promise.resolve(firebaseCloud(...openFirebase({ projectId, apiKey }))),
  };
}
