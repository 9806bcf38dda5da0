export const drafts = {
  needsConnection: 'Go online to prepare a draft.',
};
