import type { drafts as english } from '../en/drafts';

export const drafts: typeof english = {
  needsConnection: 'Reconnectez-vous pour préparer un brouillon.',
};
