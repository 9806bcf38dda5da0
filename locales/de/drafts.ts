import type { drafts as english } from '../en/drafts';

export const drafts: typeof english = {
  needsConnection: 'Gehen Sie online, um einen Entwurf zu erstellen.',
};
