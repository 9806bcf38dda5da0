import { expect, test } from 'vitest';

import { groupCommitments } from './commitments';

const at = (time) => Date.parse(`2027-01-${time}:00+01:00`);

test("commitments are grouped by the user's own days, soonest first", () => {
  const commitments = Object.entries({
    undated: { dueAt: null },
    seventhDay: { dueAt: at('13T23:59') },
    eighthDay: { dueAt: at('14T00:30') },
    tonight: { dueAt: at('07T23:59') },
    thisMorning: { dueAt: at('07T08:00'), status: 'chased' },
    awake: { dueAt: at('05T23:59'), snoozedUntil: at('07T00:00') },
    asleep: { dueAt: at('05T23:59'), snoozedUntil: at('08T00:00') },
    kept: { dueAt: at('05T23:59'), status: 'done' },
  }).map(([id, fields]) => ({ id, status: 'open', snoozedUntil: null, ...fields }));

  const groups = Object.entries(groupCommitments(commitments, at('07T09:00'), 'Europe/Zurich'));
  expect(Object.fromEntries(groups.map(([name, all]) => [name, all.map(({ id }) => id)]))).toEqual({
    overdue: ['awake', 'thisMorning'],
    thisWeek: ['tonight', 'seventhDay'],
    later: ['eighthDay', 'undated'],
    snoozed: ['asleep'],
    closed: ['kept'],
  });
});
