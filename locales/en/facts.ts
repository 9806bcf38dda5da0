export const facts = {
  title: 'Identity Review',
  you: 'You',
  removedContact: 'Deleted contact',
  search: 'Search people and facts',
  confidence: '{{percent}}% sure',
  corrected: 'Corrected by you',
  markedWrong: 'Marked wrong, and no longer used',
  markWrong: 'Mark wrong',
  edit: 'Correct this fact',
  statement: 'What is true',
  editHint: 'Your wording overrides whatever the assistant infers later.',
  noStatement: 'Write the fact, or delete it.',
  remove: {
    title: 'Delete this fact?',
    message: 'The assistant forgets it and will not learn it again.',
    confirm: 'Delete fact',
  },
  empty: {
    title: 'Nothing believed yet',
    message:
      'What the assistant learns about you and your contacts from debriefs, chats and mail shows here, for you to correct.',
  },
  noMatch: {
    title: 'No match',
    message: 'Try another name or word.',
  },
};
