import type { UserScope } from '@/backend/records/user-scope';
import { DAY, HOUR } from '@/constants/time';
import type { NewRecord } from '@/types/records';

import { people } from '../people';

const { amira, jonas, marc, priya, sofia, tom } = people;

const memos: [id: string, age: number, title: string, body: string][] = [
  [
    'lisbon-offsite',
    3 * HOUR,
    'Lisbon offsite',
    `Two nights, 24 people. ${sofia.name} knows a venue near the river.\n\nOpen: the budget, a speaker for the first evening, and whether the Zürich team flies in a day early.`,
  ],
  [
    'grid-call',
    26 * HOUR,
    'Call on the grid bill',
    `${jonas.name} expects connection permits to speed up by spring. His colleague Frau Müller runs the tender.`,
  ],
  [
    'budget-questions',
    3 * DAY,
    `Questions for ${amira.name}`,
    "Is the hiring plan still in the budget?\nWho signs above 50k?\nHer worry, in her words: « le prix de l'énergie ».",
  ],
  [
    'auditors',
    6 * DAY,
    '',
    `Auditors\n${priya.name} would like an introduction before the quarter closes.`,
  ],
  [
    'reading',
    19 * DAY,
    'Reading list',
    `From ${tom.name}: the battery storage outlook, and his essay on running shorter meetings.`,
  ],
];

const planOpening =
  '<h2>Why we meet</h2><p>We leave Lisbon with <b>three priorities</b> for the year, and an owner for each.</p>';
const planAgenda =
  '<h2>Agenda</h2><ol><li>The year in numbers</li><li>What energy prices mean for our clients</li><li>Hiring and budget</li></ol>';
const planOpenPoints = `<h2>Still open</h2><ul><li>The signed budget, from ${amira.name}</li><li>The <a href="https://example.org/venue">venue by the river</a>, <i>held until Friday</i></li></ul>`;

export async function addSample(user: UserScope): Promise<void> {
  const now = user.server.now();
  const notes: (NewRecord<'notes'> & { id: string })[] = [
    ...memos.map(([id, age, title, body]) => ({
      id,
      kind: 'memo' as const,
      title,
      body,
      updatedAt: now - age,
    })),
    {
      id: 'offsite-plan',
      kind: 'scribe',
      title: 'Offsite plan',
      body: planOpening + planAgenda + planOpenPoints,
      versions: [
        { body: planOpening + planAgenda, savedAt: now - DAY },
        { body: planOpening, savedAt: now - 4 * DAY },
      ],
      updatedAt: now - 5 * HOUR,
    },
    {
      id: 'board-letter',
      kind: 'scribe',
      title: 'Letter to the board',
      body: `<p>Dear colleagues,</p><p>Renewals are ahead of plan, although two clients have delayed new projects. ${marc.name} is reviewing the revised terms.</p>`,
      updatedAt: now - 2 * DAY,
    },
  ];
  await user.writeEach(notes, (transaction, note) => transaction.put('notes', note.id, note));
}
