import { expect, test } from 'vitest';

import { attachEvidence } from '@/backend/scenarios/evidence';

import { createChat, NOW } from '../support/chat';

const question = {
  id: 'gas',
  premise: 'What if gas prices double?',
  horizon: 'month',
  factors: ['Storage'],
};
const outcome = (title: string, likelihood: number) => ({
  title,
  likelihood,
  signs: [{ sign: `${title} begins`, keywords: [title] }],
  risks: ['Costs rise.'],
});
const signal = (id: string, title: string, storyId = id) => ({
  id,
  storyId,
  title,
  feedId: 'feed',
  link: null,
  summary: '',
  sourceName: 'Wire',
  publishedAt: NOW,
  priority: 'low',
});

test('a scenario has three outcomes that total 100, informed by the signals that bear on it', async () => {
  const outcomes = [outcome('Calm', 20), outcome('Squeeze', 70), outcome('Crash', 50)];
  const { api, user, prompts } = await createChat({
    answers: { scenario: () => ({ outcomes, informedBy: [1, 7] }) },
  });
  await user.put('signals', 'low', signal('low', 'Gas storage runs low'));
  await user.put('signals', 'cup', signal('cup', 'What if the cup final is postponed'));

  await api.scenarios.run(question);
  expect(prompts()).not.toContain('cup final');
  expect(await user.get('scenarios', 'gas')).toMatchObject({
    outcomes: [
      { title: 'Squeeze', likelihood: 50, signs: ['Squeeze begins'] },
      { likelihood: 36 },
      { likelihood: 14 },
    ],
    basis: [{ signalId: 'low' }],
  });
  await api.scenarios.run(question);
  expect(prompts()).toBe('[]');
});

test('two outcomes, no factor and nine factors are refused, and store nothing', async () => {
  const outcomes = [outcome('Calm', 50), outcome('Crash', 50)];
  const { api, user } = await createChat({
    answers: { scenario: () => ({ outcomes, informedBy: [] }) },
  });
  await expect(api.scenarios.run(question)).rejects.toThrow('errors.model.invalid');
  await expect(api.scenarios.run({ ...question, factors: [] })).rejects.toThrow('factorsMissing');
  await expect(api.scenarios.run({ ...question, factors: [...'abcdefghi'] })).rejects.toThrow(
    'tooManyFactors',
  );
  expect(await user.list('scenarios')).toEqual([]);
});

test('a watched sign gathers each matching story once, from before and after the watch began', async () => {
  const { api, user } = await createChat();
  await user.put('signals', 'earlier', signal('earlier', 'Storage falls'));
  await api.scenarios.run(question);
  await user.update('scenarios', 'gas', {
    watches: [{ sign: 'Stocks fall', keywords: ['storage'] }],
  });
  await api.scenarios.lookBack({ id: 'gas' });

  const arrived = [
    signal('new', 'STORAGE at 38%'),
    signal('retold', 'Storage is at 38%', 'new'),
    signal('other', 'Cup final'),
  ];
  await Promise.all([attachEvidence(user, arrived), attachEvidence(user, arrived)]);
  const scenario = await user.get('scenarios', 'gas');
  expect(scenario.evidence.map(({ signalId }) => signalId)).toEqual(['new', 'earlier']);

  await attachEvidence(user, arrived);
  expect((await user.get('scenarios', 'gas')).changedAt).toBe(scenario.changedAt);

  await user.update('scenarios', 'gas', { watches: [{ sign: 'Stocks fall', keywords: ['38'] }] });
  await api.scenarios.lookBack({ id: 'gas' });
  expect((await user.get('scenarios', 'gas')).evidence).toMatchObject([{ signalId: 'new' }]);
});
