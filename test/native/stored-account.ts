import { DAY, HOUR } from '@/constants/time';
import { localDateOf } from '@/domain/local-time';
import { DeviceCopy } from '@/lib/records/device-copy';
import { Disk } from '@/lib/records/disk';
import { collections } from '@/types/records';

const UID = 'alex';
const timezone = 'Asia/Kolkata';

/** One record of each kind, each with the id "one". */
function recordsAt(now) {
  const email = 'ann@example.org';
  const promise = { collection: 'commitments', id: 'one' };
  const cues = [{ startMs: 0, sources: [promise] }];
  const line = { section: 'points', text: 'Ask about the audit', source: promise, at: now };
  const outcome = { title: 'Prices hold', likelihood: 100, signs: ['Calm'], risks: ['Frost'] };
  const memo = { kind: 'saveMemo', title: 'Idea', body: 'Lisbon' };
  return {
    accounts: [{ kind: 'email', label: 'Work mail', status: 'connected', progress: 0.5 }],
    alerts: [{ kind: 'action', title: 'Overdue', body: 'The deck', subject: promise, showAt: now }],
    briefs: [
      {
        type: 'morning',
        date: localDateOf(now, timezone),
        status: 'ready',
        sections: [{ index: 1, title: 'Day', text: 'The deck is due.', startMs: 0, cues }],
        durationMs: 60_000,
        waveform: [20, 90],
        audio: { id: 'voice', bytes: 1, savedAt: now },
      },
    ],
    chatMessages: [
      { pillar: 'keeper', role: 'user', text: 'What is open?', createdAt: now - 1 },
      {
        id: 'reply',
        pillar: 'keeper',
        role: 'assistant',
        text: 'The deck.',
        citations: [{ ...promise, label: 'Deck' }],
        actions: [{ proposal: memo }],
      },
    ],
    commitments: [{ direction: 'owe', text: 'Send the deck', contactId: 'one', dueAt: now + DAY }],
    contactProposals: [
      { name: 'Bo Berg', email: 'bo@example.org', lastInteractionAt: now, cadenceDays: 30 },
    ],
    contacts: [
      { name: 'Ann Aal', emails: [email], lastInteractionAt: now - 48 * DAY },
      { id: 'twin', name: 'A. Aal' },
    ],
    debriefs: [{ text: 'It went well', writtenAt: now, savedAt: now }],
    drafts: [
      { toEmail: email, subject: 'The deck', body: 'Dear Ann', reason: 'chase', source: promise },
    ],
    facts: [{ statement: 'Prefers mornings', confidence: 0.8, source: promise }],
    feeds: [{ sourceType: 'rss', url: 'https://news.example/rss', title: 'Energy Daily' }],
    meetings: [
      {
        title: 'Budget review',
        startAt: now,
        endAt: now + HOUR,
        attendeeContactIds: ['one'],
        cueCard: { lines: [line], basis: '', error: null, madeAt: now },
      },
    ],
    messages: [
      {
        accountId: 'one',
        folder: 'inbox',
        threadId: 'one',
        fromEmail: email,
        subject: 'Figures',
        text: 'Can you confirm?',
        receivedAt: now,
        state: 'waiting',
      },
    ],
    notes: [
      { kind: 'memo', title: 'Lisbon offsite', body: 'Book the hotel', updatedAt: now },
      { id: 'document', kind: 'scribe', title: 'Strategy', body: '<p>Grow</p>', updatedAt: now },
    ],
    scenarios: [
      { premise: 'A cold winter', horizon: 'month', factors: ['Gas'], outcomes: [outcome] },
    ],
    signals: [
      {
        feedId: 'one',
        storyId: 'one',
        title: 'Grid upgrade agreed',
        link: 'https://news.example/grid',
        summary: 'Work starts in May.',
        sourceName: 'Energy Daily',
        publishedAt: now,
        lat: 48,
        lng: 2,
        countries: ['FR'],
        priority: 'low',
      },
    ],
    suggestions: [
      {
        direction: 'owed',
        text: 'Share the audit',
        quote: 'I will share the audit',
        personName: 'Ann Aal',
        personEmail: email,
        messageId: 'one',
      },
    ],
  };
}

/** Leaves on the device what a sync would have. */
export async function storeAccount(storage, profile) {
  const now = Date.now();
  const disk = new Disk(storage, UID);
  const user = {
    id: UID,
    email: 'alex@example.org',
    name: 'Alex',
    locale: 'en',
    timezone,
    timezonePinned: true,
    tourDone: true,
    ...profile,
  };
  for (const [name, records] of Object.entries({ ...recordsAt(now), users: [user] })) {
    const stored = records.map(({ id = 'one', ...fields }) => [
      id,
      {
        ...collections[name].schema.parse({ createdAt: now, ...fields }),
        id,
        userId: UID,
        changedAt: now,
      },
    ]);
    await new DeviceCopy(disk, name).save(new Map(stored), {
      cursor: { seconds: 0, nanoseconds: 0 },
      checkedAt: now,
    });
  }
  await storage.multiSet([['dayward/owner', UID]]);
  return disk;
}
