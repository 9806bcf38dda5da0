import { wordsOf } from './keywords';

export interface Headline {
  /** The stems of the words that carry meaning, in order. */
  terms: Set<string>;
  /** The kinds of term on which two headlines can contradict each other. */
  claims: string[][];
}

const FILLERS = new Set(
  `a after an and are as at be by for from has have in is it its of on over s says the to with
  au aux ce d dans de des du en est et l la le les par pour sa se ses son sur un une
  am auf aus bei das dem den der die ein eine fur im ist mit nach um und von vor zu zum zur
  breaking exclusive live update video watch direct eilmeldung`.split(/\s+/),
);

/** Words that turn a headline around. Those of one line mean the same. */
const TURNS = [
  /^(rises?|rose|raises?|up|gains?|jumps?|climbs?|hikes?|high(er)?|hausse|monte|steig\w+|erhoht)$/,
  /^(falls?|fell|cuts?|down|drops?|lowers?|low|slides?|baisse|chute|sink\w+|senkt|fall(t|en))$/,
  /^(wins?|won|approves?|backs|passes|gagne|adopte|gewinnt|billigt)$/,
  /^(loses?|lost|rejects?|blocks?|denies|not|no|perd|rejette|pas|verliert|nicht|kein\w*)$/,
];

const DENIAL = `~${TURNS.length - 1}`;

/** Aggregators close a headline with its publisher: " - BBC News". */
const PUBLISHER = /(?<=.{25}) [-–—|](?: \p{Lu}[^\s,]*){1,4}$/u;
const STEM_LETTERS = 6;

function termOf(word: string): string {
  const turn = TURNS.findIndex((pattern) => pattern.test(word));
  if (turn >= 0) return `~${turn}`;
  return /\d/.test(word) ? word : word.replace(/(?<=...)s$/, '').slice(0, STEM_LETTERS);
}

function termsOf(text: string): string[] {
  return wordsOf(text.replace(/n['’]t\b/g, ' not').replace(/(?<=\d)[.,](?=\d)/g, ''))
    .filter((word) => !FILLERS.has(word))
    .map(termOf);
}

export function readHeadline(written: string): Headline {
  const title = written.replace(PUBLISHER, '');
  const terms = termsOf(title);
  const names = termsOf(title.match(/\p{Lu}[\p{L}\d]*/gu)?.join(' ') ?? '');
  const figures = terms.filter((term) => /^\d/.test(term));
  const turns = terms.filter((term) => term.startsWith('~'));
  return { terms: new Set(terms), claims: [names, figures, turns] };
}

/** "Spain beats France" against "France beats Spain". */
function swapsRoles({ terms: one }: Headline, { terms: other }: Headline): boolean {
  return [...one].slice(0, 3).join() === [...other].slice(0, 3).reverse().join();
}

/**
 * True when most words are shared and the headlines do not each have a name, figure or direction
 * that the other lacks. It errs towards false, since a wrong merge hides news.
 */
export function sayTheSame(a: Headline, b: Headline): boolean {
  let shared = 0;
  for (const term of a.terms) if (b.terms.has(term)) shared++;
  if (shared < 3 || (2 * shared) / (a.terms.size + b.terms.size) < 0.65) return false;
  if (a.terms.has(DENIAL) !== b.terms.has(DENIAL) || swapsRoles(a, b)) return false;
  const addsTo = (claim: string[] = [], { terms }: Headline): boolean =>
    claim.some((term) => !terms.has(term));
  return !a.claims.some((claim, kind) => addsTo(claim, b) && addsTo(b.claims[kind], a));
}
