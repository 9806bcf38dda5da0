import { expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '@/constants/time';
import { translatorFor } from '@/locales';
import { userSchema } from '@/types/user';

import { driftAlert, overdueAlert } from './causes';
import { foreseeAlerts } from './foresee';
import { planNotifications } from './notifications';

const noon = Date.parse('2027-03-10T12:00+01:00');
const user = userSchema.parse({
  email: 'a@example.com',
  locale: 'en',
  timezone: 'Europe/Zurich',
  createdAt: 0,
});
const t = translatorFor('en');
const deck = {
  id: 'deck',
  direction: 'owe',
  status: 'open',
  text: 'Send the deck',
  dueAt: noon + HOUR,
  snoozedUntil: null,
};
const quiet = (name, at = noon) => ({
  ...driftAlert({ id: name, name, cadenceDays: 30, lastInteractionAt: at - 48 * DAY }, at, t),
  read: false,
});

function plan({
  before = { scheduled: [], told: {} },
  now = noon,
  raised = [],
  commitments = [],
  ...changes
}) {
  const profile = { ...user, ...changes };
  const foreseen = foreseeAlerts({ profile, contacts: [], commitments }, now);
  return planNotifications(before, { profile, raised, foreseen, now });
}
const withoutBriefs = ({ scheduled }) =>
  scheduled.filter(({ subject }) => subject.collection !== 'briefs');

test('a due date is scheduled ahead, and not told again when the server raises it', () => {
  const before = plan({ commitments: [deck] });
  expect(withoutBriefs(before)).toMatchObject([
    { at: deck.dueAt + MINUTE, body: 'Send the deck', silent: false, subject: { id: 'deck' } },
  ]);
  const now = noon + 2 * HOUR;
  const raised = [{ ...overdueAlert(deck, now, t), read: false }];
  expect(withoutBriefs(plan({ before, now, raised, commitments: [deck] }))).toEqual([]);
});

test('keeping the promise or switching its alerts off withdraws the notification', () => {
  const before = plan({ commitments: [deck] });
  expect(withoutBriefs(plan({ before, commitments: [{ ...deck, status: 'done' }] }))).toEqual([]);
  expect(withoutBriefs(plan({ before, commitments: [deck], alerts: { action: false } }))).toEqual(
    [],
  );
});

test('a burst is one notification that opens the alert list, once', () => {
  const raised = ['Ann', 'Bob', 'Cy', 'Di'].map((name) => quiet(name));
  const before = plan({ raised });
  expect(withoutBriefs(before)).toMatchObject([
    { at: noon, title: '4 contacts have gone quiet', subject: { collection: 'alerts' } },
  ]);
  expect(withoutBriefs(plan({ before, raised, now: noon + 1 }))).toEqual([]);
});

test.each([
  ['21:59', false],
  ['22:00', true],
  ['06:59', true],
  ['07:00', false],
])('at %s, silent is %s', (time, silent) => {
  const now = Date.parse(`2027-03-10T${time}+01:00`);
  expect(withoutBriefs(plan({ now, raised: [quiet('Ann', now)] }))).toMatchObject([{ silent }]);
});

test('with the lock on, notifications hold counts and no names or text', () => {
  const locked = plan({ lockEnabled: true, raised: [quiet('Ann')], commitments: [deck] });
  expect(withoutBriefs(locked).map(({ title, body }) => `${title}. ${body}`)).toEqual([
    '1 contact has gone quiet. Open Dayward to see more.',
    '1 promise is overdue. Open Dayward to see more.',
  ]);
});

test("a week of briefs is scheduled, and the server's wording replaces the general one", () => {
  const subject = { collection: 'briefs', id: '2027-03-10-evening' };
  const ready = {
    id: 'x',
    kind: 'brief',
    title: 'Ready',
    body: '',
    subject,
    showAt: noon + 6 * HOUR,
    read: false,
  };
  const { scheduled } = plan({ raised: [ready] });
  expect(scheduled).toHaveLength(14);
  expect(scheduled.slice(0, 2)).toMatchObject([
    { title: 'Ready', at: noon + 6 * HOUR },
    { title: 'Time for your Morning Brief', at: noon + 19 * HOUR, silent: false },
  ]);
});
