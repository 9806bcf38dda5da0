export const debrief = {
  title: 'Debrief',
  new: 'New debrief',
  groups: {
    kept: 'Kept for later',
    toRecord: 'To record',
    saved: 'Saved',
  },
  empty: {
    title: 'Nothing to debrief',
    message:
      'After a meeting, say what happened. Dayward finds the notes, commitments and follow-ups.',
  },
  account: 'Your account',
  placeholder: 'What was decided? Who promised what, and by when?',
  keptAsYouGo: 'Kept as you go, so you can finish later.',
  offline: 'Your account is kept. Finish it when you are back online.',
  read: 'Find notes and commitments',
  review: 'Tick what to save',
  backToAccount: 'Your account stays, but your edits to what was found do not.',
  kinds: {
    commitments: 'Commitments',
    followUps: 'Follow-ups',
    notes: 'Notes',
    facts: 'Worth remembering',
  },
  edit: {
    commitments: 'Edit commitment',
    followUps: 'Edit follow-up',
    notes: 'Edit note',
    facts: 'Edit fact',
  },
  wording: 'Wording',
  person: 'Person',
  due: 'Due',
  noDueDate: 'No due date',
  owe: 'I owe',
  owed: 'Owed to me',
  quote: '“{{quote}}”',
  draftTo: 'Draft to {{name}}',
  draftsWait: 'Nothing is sent until you approve.',
  nothing: {
    title: 'Nothing found',
    message: 'Go back and say more, or save the account as it is.',
  },
  saved: 'This debrief is saved.',
  deleted: 'Debrief deleted.',
  remove: {
    title: 'Delete this debrief?',
    message:
      'Your account is deleted. The notes, commitments, drafts and facts saved from it stay.',
  },
  errors: {
    empty: 'Say or type what happened first.',
    tooLong: 'Only the first {{most}} characters are kept. Shorten the account to go on.',
    noRecipient: 'Choose who gets this follow-up.',
  },
};
