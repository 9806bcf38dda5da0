const now = 1_800_000_000_000;

/**
 * Per collection: a stored record, and all that its owner may do. Written apart from types/, so
 * that opening a field to clients takes a change here too. Any field not in `edits` is the server's.
 */
export const table = {
  users: {
    record: {
      email: 'a@example.com',
      locale: 'en',
      timezone: 'UTC',
      role: 'owner',
      plan: 'free',
      createdAt: now,
    },
    edits: {
      name: 'Ada',
      signature: 'A.',
      locale: 'de',
      timezone: 'Europe/Zurich',
      timezonePinned: true,
      morningTime: '06:30',
      eveningTime: '19:00',
      voice: 'alto',
      alerts: { action: false, drift: true, signal: true },
      privateDomains: ['example.org'],
      lockEnabled: true,
      tourDone: true,
      deviceToken: 'token',
    },
  },
  contacts: {
    create: true,
    remove: true,
    record: { name: 'Ada' },
    edits: {
      name: 'Bo',
      emails: ['bo@example.com'],
      company: 'Acme',
      cadenceDays: 14,
      lastInteractionAt: now,
      driftScore: 0.5,
      notes: 'Rows',
      muted: true,
      language: 'fr',
      formality: 'formal',
    },
  },
  commitments: {
    create: true,
    remove: true,
    record: { direction: 'owe', text: 'Send the deck', createdAt: now },
    edits: {
      direction: 'owed',
      contactId: 'c',
      text: 'Call',
      dueAt: now,
      status: 'done',
      sourceType: 'mail',
      sourceId: 'm',
      snoozedUntil: now,
      doneAt: now,
      createdAt: 1,
    },
  },
  meetings: {
    create: true,
    remove: true,
    record: { title: 'Review', startAt: now, endAt: now },
    edits: {
      title: 'Lunch',
      startAt: 1,
      endAt: 2,
      allDayDate: '2027-01-08',
      location: 'Bern',
      debriefSkipped: true,
      attendeeContactIds: ['c'],
    },
  },
  debriefs: {
    create: true,
    remove: true,
    record: { text: 'We met', writtenAt: now },
    edits: { meetingId: 'm', contactIds: ['c'], text: 'We spoke', writtenAt: 1 },
  },
  notes: {
    create: true,
    remove: true,
    record: { kind: 'memo', updatedAt: now },
    edits: {
      kind: 'scribe',
      title: 'Plan',
      body: 'Text',
      versions: [{ body: 'Old', savedAt: 1 }],
      updatedAt: 1,
    },
  },
  facts: {
    remove: true,
    record: { statement: 'Rows', confidence: 0.5 },
    edits: { statement: 'Sails', userCorrected: true, markedWrong: true },
  },
  scenarios: {
    remove: true,
    record: { premise: 'What if' },
    edits: { watches: [{ sign: 'Prices rise', keywords: ['gas'] }] },
  },
  drafts: {
    record: { status: 'pending', body: 'Hello' },
    edits: { toEmail: 'b@example.com', cc: ['c@example.com'], subject: 'Hi', body: 'Dear Bo' },
  },
  feeds: {
    record: { sourceType: 'rss', url: 'https://example.com/feed', title: 'News' },
    edits: { title: 'Energy', keywords: ['gas'], paused: true },
  },
  suggestions: { record: { status: 'open', text: 'Send it' }, edits: { status: 'dismissed' } },
  messages: {
    record: { state: 'waiting', subject: 'Hi' },
    edits: { state: 'handled', stateReason: 'byUser' },
  },
  alerts: { record: { kind: 'drift', read: false }, edits: { read: true } },
  briefs: { record: { type: 'morning', status: 'pending' }, edits: {} },
  signals: { record: { title: 'News', priority: 'low' }, edits: {} },
  accounts: { record: { kind: 'email', status: 'expired' }, edits: {} },
  contactProposals: { record: { name: 'Bo', status: 'open' }, edits: {} },
  chatMessages: { record: { role: 'assistant', text: 'Hello' }, edits: {} },
};
