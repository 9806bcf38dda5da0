import type { ReactNode } from 'react';

export function PlayerProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
