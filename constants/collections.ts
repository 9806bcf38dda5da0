/** Every collection that the app syncs. `users` holds the one profile, at `users/{uid}`. */
export const collectionNames = [
  'users',
  'feeds',
  'briefs',
  'signals',
  'alerts',
  'commitments',
  'contacts',
  'drafts',
  'suggestions',
  'meetings',
  'accounts',
  'messages',
  'contactProposals',
  'scenarios',
  'chatMessages',
  'debriefs',
  'facts',
  'notes',
] as const;

export type CollectionName = (typeof collectionNames)[number];
