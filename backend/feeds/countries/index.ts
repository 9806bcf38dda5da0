import { doubtful, neighbours } from './lexicon';
import { mentionsIn, type Mention } from './mentions';

const WEIGHTS = { name: 4, region: 4, city: 2, adjective: 1.5 };
/** For standing in the title, and for following a word such as "in". */
const BONUS = 1.25;
const MOST_COUNTRIES = 5;

const PLACE_BEFORE =
  /(^|\s)(in|across|(north|south|east|west)(ern)?|central|en|au|du|le|auf|aus|nach) $/i;
const STATE_BEFORE = /\b(king|president|minister|pm|parliament|republic) of $/i;
/** The place is part of the name of a paper or an illness. */
const NAME_AFTER =
  /^ (Journal|Daily|Times|Today|Tribune|Herald|Morning Post|[Ff]lu (virus|pandemic))\b/;
const STATE_AFTER = /^(['’]s)? (king|queen|army|government|parliament|border|capital|president)\b/i;
const LANGUAGE_BEFORE = /(^|\s)(speaks?|speaking|learn(s|ing)?|into|en|parler?|auf) $/i;
const LANGUAGE_AFTER = /^[ -](language|speak|translation|lesson|subtitle|style)/i;
const POULTRY =
  /\b(thanksgiving|christmas (dinner|turkey)|roast\w*|(cook|carve|brine|thaw) (a|the|your)|recipes?|gravy|stuffing|sandwich\w*|(ground|smoked|frozen) turkey|turkey (farm|breast|burger|meat|hunt|trot|dinner|price|product)\w*)\b/i;

/** The countries that a headline and its summary name, as ISO alpha-2 codes, best first. */
export function countriesNamedIn({ title, summary }: { title: string; summary: string }): string[] {
  const inTitle = mentionsIn(title);
  const candidates = [...inTitle, ...mentionsIn(summary)].filter(isWrittenAsPlace);
  const scores = new Map<string, number>();
  for (const mention of candidates) {
    if (!fitsContext(mention, candidates, `${title} ${summary}`)) continue;
    const bonuses = Number(inTitle.includes(mention)) + Number(PLACE_BEFORE.test(mention.before));
    const weight = WEIGHTS[mention.kind] * BONUS ** bonuses;
    scores.set(mention.code, (scores.get(mention.code) ?? 0) + weight);
  }
  return [...scores]
    .sort(([, a], [, b]) => b - a)
    .slice(0, MOST_COUNTRIES)
    .map(([code]) => code);
}

function isWrittenAsPlace({ phrase, written, kind, anyCase, before, after }: Mention): boolean {
  if (/^(us|u s|usa|uk|u k|vae)$/.test(phrase)) {
    const isShouted = /\p{Lu}{4} $/u.test(before) && !/^ \p{Lu}?\p{Ll}/u.test(after);
    const isCurrency = before.endsWith('$') || /^ ?\$/.test(after);
    return written === written.toUpperCase() && !isShouted && !isCurrency;
  }
  if (kind === 'adjective' && (LANGUAGE_BEFORE.test(before) || LANGUAGE_AFTER.test(after)))
    return false;
  if (NAME_AFTER.test(after)) return false;
  if (phrase === 'polish' && /^ (your|up|the|off)\b/i.test(after)) return false;
  return Boolean(anyCase) || /\p{Lu}/u.test(written);
}

function fitsContext(mention: Mention, all: Mention[], text: string): boolean {
  const { code, phrase, kind, before, after } = mention;
  const others = all.filter((other) => other.phrase !== phrase && !doubtful.has(other.phrase));
  if (others.some((other) => other.code === code)) return true;
  if (phrase === 'turkey') return !POULTRY.test(text);

  // Most cities have namesakes abroad, so one alone names no country. Nor does "Lebanon, Ohio".
  if (kind === 'city') return false;
  if (others.some((other) => other.kind === 'region' && isTownOf(other.written, after)))
    return false;
  if (!doubtful.has(phrase) || STATE_BEFORE.test(before)) return true;

  if (/^ \p{Lu}\p{Ll}/u.test(after) && !STATE_AFTER.test(after)) return false;
  const namesNeighbour = others.some((other) => neighbours.get(code)?.includes(other.code));
  // "In Georgia" fits the American state as well.
  if (code === 'GE') return namesNeighbour && !others.some((other) => other.code === 'US');
  if (PLACE_BEFORE.test(before) || STATE_AFTER.test(after)) return true;
  // French headlines open with their place: "Chili : ...".
  if (!before && /^\s:/.test(after)) return true;
  return namesNeighbour && !/\p{Lu}\p{Ll}+ $/u.test(before);
}

/** The region follows after a comma, and is not just the next of a list. */
function isTownOf(region: string, after: string): boolean {
  return after.startsWith(`, ${region}`) && !/^,? (and|or) /.test(after.slice(region.length + 2));
}
