import { z } from 'zod';

import { languageNames } from '@/constants/locales';
import { shorten } from '@/domain/shorten';
import { headlineOf } from '@/domain/scenarios/evidence';
import { asPercentages } from '@/domain/scenarios/likelihoods';
import type { ScenarioQuestion } from '@/types/scenario';

import { askModel } from '../model/client';
import type { UserScope } from '../records/user-scope';
import { recentStories } from './recent-signals';

const SIGNALS_SHOWN = 12;
const MOST_SIGNALS_CITED = 5;

const sentence = z.string().trim().min(1).max(300);

const answerSchema = z.object({
  outcomes: z
    .array(
      z.object({
        title: sentence,
        likelihood: z.int().min(1).max(100),
        signs: z
          .array(z.object({ sign: sentence, keywords: z.array(z.string().max(60)).max(5) }))
          .min(1)
          .max(4),
        risks: z.array(sentence).min(1).max(4),
      }),
    )
    .length(3),
  informedBy: z.array(z.int()),
});
export type ScenarioAnswer = z.infer<typeof answerSchema>;

export interface ScenarioData extends ScenarioQuestion {
  language: string;
  today: string;
  signals: { number: number; title: string; summary: string }[];
}

const INSTRUCTIONS = `You help a busy professional think through a what-if. Assume the premise, and give three distinct outcomes for the horizon, weighing the factors and the recent signals from their feeds.
Each outcome has a title of a few words, a likelihood in percent (the three total 100), two or three early signs, and one or two risks to the user. An early sign is something that a headline could report; give it two or three specific keywords that such a headline would contain.
In informedBy, list the numbers of the signals that bear on your answer, if any. Write in the given language.`;

/** Works out a scenario's three outcomes and stores it under `id`, unless that is done already. */
export async function runScenario(
  user: UserScope,
  id: string,
  { premise, horizon, factors }: ScenarioQuestion,
): Promise<void> {
  if (await user.get('scenarios', id)) return;
  const signals = await recentStories(user, [premise, ...factors].join(' '), SIGNALS_SHOWN);

  const data: ScenarioData = {
    premise,
    horizon,
    factors,
    language: languageNames[user.profile.locale],
    today: user.today(),
    signals: signals.map(({ title, summary }, index) => ({
      number: index + 1,
      title: shorten(title, 200),
      summary: shorten(summary, 300),
    })),
  };
  const { outcomes, informedBy } = await askModel(user, {
    name: 'scenario',
    instructions: INSTRUCTIONS,
    data,
    answer: answerSchema,
  });

  outcomes.sort((a, b) => b.likelihood - a.likelihood);
  const likelihoods = asPercentages(outcomes.map(({ likelihood }) => likelihood));
  await user.put('scenarios', id, {
    premise,
    horizon,
    factors,
    outcomes: outcomes.map(({ title, signs, risks }, index) => ({
      title,
      likelihood: likelihoods[index] ?? 0,
      signs: signs.map(({ sign }) => sign),
      risks,
    })),
    suggestedWatches: outcomes.flatMap(({ signs }) => signs),
    basis: signals
      .filter((_, index) => informedBy.includes(index + 1))
      .slice(0, MOST_SIGNALS_CITED)
      .map(headlineOf),
    createdAt: user.server.now(),
  });
}
