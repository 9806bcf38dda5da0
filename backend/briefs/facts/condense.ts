import { z } from 'zod';

import { languageNames } from '@/constants/locales';
import { SECOND } from '@/constants/time';
import { AppError } from '@/domain/app-error';
import { FULL_DEPTH } from '@/domain/briefs/compose';
import type { NewsStory } from '@/domain/briefs/compose/facts';

import { reserveModelCall, runModelTask } from '../../model/client';
import type { UserScope } from '../../records/user-scope';

/** The headlines are good enough, so a slow model is not waited for. */
const PATIENCE_MS = 10 * SECOND;
const LONGEST_SUMMARY = 500;
const LONGEST_RETELLING = 220;

const answer = z.object({ stories: z.array(z.object({ id: z.string(), text: z.string() })) });

function numbersIn(text: string): string[] {
  return text.match(/\d+/g) ?? [];
}

function holds(text: string, { signal }: NewsStory): boolean {
  const given = new Set(numbersIn(`${signal.title} ${signal.summary}`));
  return (
    /\p{L}/u.test(text) &&
    text.length <= LONGEST_RETELLING &&
    numbersIn(text).every((number) => given.has(number))
  );
}

async function retell(user: UserScope, stories: NewsStory[]): Promise<z.infer<typeof answer>> {
  const { settings } = user.server;
  await reserveModelCall(user);
  return runModelTask(
    { ...settings, MODEL_TIMEOUT_MS: Math.min(settings.MODEL_TIMEOUT_MS, PATIENCE_MS) },
    {
      name: 'condense_news',
      instructions: `Retell each news item for a spoken briefing, in ${languageNames[user.profile.locale]} and in at most 25 words. Use only what its title and summary state. Keep names and figures as they are. Do not name the source. Return each item's id with its text.`,
      data: {
        stories: stories.map(({ signal: { id, title, summary } }) => ({
          id,
          title,
          summary: summary.slice(0, LONGEST_SUMMARY),
        })),
      },
      answer,
    },
  );
}

/** Has the model retell the top stories. Whatever goes wrong, the headlines stand. */
export async function condense(user: UserScope, stories: NewsStory[]): Promise<NewsStory[]> {
  if (stories.length === 0) return stories;
  try {
    const retold = await retell(user, stories.slice(0, FULL_DEPTH.stories));
    return stories.map((story) => {
      const text = retold.stories.find(({ id }) => id === story.signal.id)?.text;
      return text && holds(text, story) ? { ...story, condensed: text } : story;
    });
  } catch (error) {
    if (error instanceof AppError) return stories;
    throw error;
  }
}
