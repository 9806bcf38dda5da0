export type DayRule = [RegExp, (today: string, groups: string[]) => string | null];

/** Bare numbers are dates only on their own or after a word that announces one. */
export const LEAD =
  "(?<=^|\\b(?:by|on|before|until|due|le|au|d'ici|bis|spatestens|zum|am|dem|den|\\w+(?:day|di|tag|woch),?) )";

export function words(source: string): RegExp {
  return new RegExp(`\\b(?:${source})(?![\\w'])`);
}
