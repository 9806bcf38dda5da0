import type { RewriteBrief } from '@/backend/drafts/tasks';
import { sentencesOf } from '@/domain/promises/sentences';

const ADDED = {
  warmer: {
    en: 'Many thanks, I really appreciate it.',
    fr: 'Un grand merci, c’est très apprécié.',
    de: 'Ganz herzlichen Dank, das weiß ich sehr zu schätzen.',
  },
  firmer: {
    en: 'This cannot wait any longer.',
    fr: 'Ce point ne peut plus attendre.',
    de: 'Das duldet keinen weiteren Aufschub.',
  },
};

export function answer({ style, body, language }: RewriteBrief): { body: string } {
  const paragraphs = body.split('\n\n');
  const main = Math.min(1, paragraphs.length - 1);
  const sentences = sentencesOf(paragraphs[main] ?? '');
  const kept =
    style === 'shorter'
      ? sentences.slice(0, Math.ceil(sentences.length / 2))
      : [...sentences, ADDED[style][language]];
  paragraphs[main] = kept.join(' ');
  return { body: paragraphs.join('\n\n') };
}
