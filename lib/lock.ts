import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { locksAfterAbsence, type Clocks } from '@/domain/lock';

import type { Session } from './session';

export interface LockState {
  isEnabled: boolean;
  /** Whoever holds the phone has been let in since the start, or since the last long absence. */
  isAdmitted: boolean;
  isInFront: boolean;
}

export type Lock = StoreApi<LockState>;

export function createLock(session: Session): Lock {
  const lock = createStore<LockState>(() => ({
    isEnabled: false,
    isAdmitted: false,
    isInFront: AppState.currentState !== 'background',
  }));

  session.whileSignedIn(({ records }) => {
    const followProfile = (): void => {
      const isEnabled = records.profile?.lockEnabled;
      const state = lock.getState();
      // Someone who is in while the lock is off stays in when it is turned on.
      if (isEnabled === false && !state.isAdmitted) lock.setState({ isAdmitted: true });
      if (isEnabled !== undefined && isEnabled !== state.isEnabled) lock.setState({ isEnabled });
    };
    lock.setState({ isAdmitted: session.store.getState().isFresh });
    followProfile();
    const unsubscribe = records.store.subscribe(followProfile);
    return () => {
      unsubscribe();
      lock.setState({ isEnabled: false, isAdmitted: false });
    };
  });

  let left: Clocks | null = null;
  AppState.addEventListener('change', (state) => {
    const now = { wall: Date.now(), steady: performance.now() };
    const isInFront = state === 'active';
    if (state === 'background') left ??= now;
    const locks = isInFront && left && lock.getState().isEnabled && locksAfterAbsence(left, now);
    if (isInFront) left = null;
    lock.setState(locks ? { isInFront, isAdmitted: false } : { isInFront });
  });

  return lock;
}
