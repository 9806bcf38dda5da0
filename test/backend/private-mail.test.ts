import { expect, test } from 'vitest';

import { HOUR } from '@/constants/time';

import { createChat, NOW } from '../support/chat';

/** Every prompt of the features that draw on a promise and a fact from one mail. */
async function promptsWith(profile, { isMailGone = false } = {}) {
  const { user, api, ask, prompts, putMail } = await createChat({ profile });
  const source = { collection: 'messages', id: 'results' };
  if (!isMailGone) await putMail(source.id, { cc: ['lab@clinic.example'] });
  await user.update('commitments', 'budget', {
    text: 'Send the biopsy report',
    sourceType: 'mail',
    sourceId: source.id,
  });
  await user.put('facts', 'health', {
    subjectContactId: 'amira',
    statement: 'Amira has diabetes.',
    confidence: 0.9,
    source,
    createdAt: NOW,
  });
  await user.put('meetings', 'lunch', {
    title: 'Lunch',
    startAt: NOW + HOUR,
    endAt: NOW + 2 * HOUR,
    attendeeContactIds: ['amira'],
  });

  await api.meetings.cueCard({ meetingId: 'lunch' });
  await api.drafts.prepare({ reason: 'followup', source: { collection: 'contacts', id: 'amira' } });
  const chase = { reason: 'chase', source: { collection: 'commitments', id: 'budget' } };
  const id = await api.drafts.prepare(chase);
  await api.drafts
    .rewrite({ id, style: 'warmer' })
    .catch(({ cause }) => expect(cause.code).toBe('drafts.errors.private'));
  await ask('keeper', 'Which drafts wait for my approval?');
  await ask('arbiter', 'What do you know about Amira?');
  return prompts();
}

test('a promise and a fact from ordinary mail reach the model', async () => {
  const prompts = await promptsWith({ privateDomains: ['bank.example'] });
  expect(prompts).toContain('biopsy');
  expect(prompts).toContain('diabetes');
});

test.each([false, true])(
  'what came from private mail reaches no prompt (the mail is gone: %s)',
  async (isMailGone) => {
    const prompts = await promptsWith({ privateDomains: ['clinic.example'] }, { isMailGone });
    expect(prompts).toContain('Amira');
    expect(prompts).not.toMatch(/biopsy|diabetes/);
  },
);
