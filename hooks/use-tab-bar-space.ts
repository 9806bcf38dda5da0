import { create } from 'zustand';

import { size, space } from '@/constants/theme';

const useTabBarHeight = create(() => ({ height: size.tabBar + space.md }));

export function setTabBarHeight(height: number): void {
  // A bar under a modal measures nothing.
  if (height > 0) useTabBarHeight.setState({ height });
}

/** The room that a tab's content leaves at its end for the floating bar and the mini player. */
export function useTabBarSpace(): number {
  return useTabBarHeight(({ height }) => height) + space.md;
}
