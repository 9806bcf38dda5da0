import { z } from 'zod';

import { languageNames, type Locale } from '@/constants/locales';
import type { CueLine } from '@/types/cue-card';

import type { ModelTask } from '../model/client';

export const MOST_POINTS = 3;

export interface CueCardData {
  locale: Locale;
  meeting: { title: string; date: string };
  people: { name: string; company: string }[];
  records: { ref: number; kind: CueLine['section']; text: string; date: string | null }[];
}

const answer = z.object({ points: z.array(z.object({ text: z.string(), ref: z.int() })) });
export type CueCardAnswer = z.infer<typeof answer>;

export function cueCardTask(data: CueCardData): ModelTask<CueCardAnswer> {
  return {
    name: 'cue_card',
    instructions: `You prepare the user for a meeting. The records are what they know of the people in it: open commitments with their due date, open mail threads, history and facts.
Write up to ${MOST_POINTS} talking points in ${languageNames[data.locale]}, the most pressing first. Each is one short sentence that tells the user what to raise, ask or bring. Each rests on exactly one record: give its ref, and say nothing that the record does not say.`,
    data,
    answer,
  };
}
