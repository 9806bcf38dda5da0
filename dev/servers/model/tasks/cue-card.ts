import type { CueCardAnswer, CueCardData } from '@/backend/meetings/cue-task';

const OPENINGS = {
  commitments: {
    en: 'Settle what is open on “…”.',
    fr: 'Faites le point sur « … ».',
    de: 'Klären Sie den Stand von „…“.',
  },
  threads: {
    en: 'Bring an answer on “…”.',
    fr: 'Apportez une réponse sur « … ».',
    de: 'Bringen Sie eine Antwort zu „…“ mit.',
  },
  history: {
    en: 'Pick up from “…”.',
    fr: 'Reprenez à partir de « … ».',
    de: 'Knüpfen Sie an „…“ an.',
  },
};

/** One point for the first record of each kind. */
export function answer(data: unknown): CueCardAnswer {
  const { locale, records } = data as CueCardData;
  const points = Object.entries(OPENINGS).flatMap(([kind, opening]) => {
    const record = records.find((each) => each.kind === kind);
    if (!record) return [];
    const [label = '', ...rest] = record.text.replace(/^(re|aw|fwd?)\s?: /i, '').split(/\s?: /);
    const topic = kind === 'commitments' && rest.length > 0 ? rest.join(': ') : label;
    return { ref: record.ref, text: opening[locale].replace('…', () => topic) };
  });
  return { points };
}
