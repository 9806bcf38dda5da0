import type { CollectionName } from '@/constants/collections';
import { DAY } from '@/constants/time';
import { translatorFor, type TextKey, type TextParams } from '@/locales';
import type { SourceRef } from '@/types/common';

import { spokenName } from '../../person-name';
import type { BriefFacts } from './facts';
import { speakable, withoutMailPrefixes, withSingleStops } from './speakable';
import { spokenDay, spokenTime } from './spoken-time';

type PhraseOf<Key> = Key extends `brief.say.${infer Phrase}` ? Phrase : never;
export type Phrase = PhraseOf<TextKey>;

export interface Line {
  text: string;
  sources: SourceRef[];
}

/** How much a brief spells out. What it leaves out, it counts. */
export interface Depth {
  /** The most items of one kind that are named. At least 1. */
  items: number;
  meetings: number;
  stories: number;
  /** The most characters quoted from one record. */
  quoted: number;
}

const LONGEST_NAME = 40;
const PLAIN_FULL_NAME = /^(\p{Lu}[\p{L}-]{2,}) [\p{L}'’-]+$/u;
const FORMS_OF_ADDRESS = new Set([
  'Mrs',
  'Miss',
  'Prof',
  'Mme',
  'Madame',
  'Monsieur',
  'Maître',
  'Herr',
  'Frau',
]);

export function ref(collection: CollectionName, { id }: { id: string }): SourceRef {
  return { collection, id };
}

/** A brief while it is being written. It knows what has been said, so nothing is said twice. */
export class Script {
  readonly lines: Line[] = [];
  /** The keys of the stories and evidence that this brief tells. */
  readonly tells = new Set<string>();
  private readonly said = new Set<string>();
  private readonly turns = new Map<Phrase, number>();

  constructor(
    readonly facts: BriefFacts,
    readonly depth: Depth,
  ) {}

  phrase(phrase: Phrase, params?: TextParams): string {
    return translatorFor(this.facts.profile.locale)(`brief.say.${phrase}`, params);
  }

  /** Takes the wordings in turn, starting from another one each day. */
  varied(wordings: [Phrase, ...Phrase[]], params?: TextParams): string {
    const [first] = wordings;
    const turn = this.turns.get(first) ?? Date.parse(this.facts.date) / DAY;
    this.turns.set(first, turn + 1);
    return this.phrase(wordings[turn % wordings.length] ?? first, params);
  }

  /** The first source is what the line is about. */
  say(text: string, ...sources: SourceRef[]): void {
    // A stand-in for a name may open the sentence. "eBay" keeps its spelling.
    const sentence = text.replace(/^\p{Ll}(?=\p{Ll}+ )/u, (letter) => letter.toUpperCase());
    this.lines.push({ text: withSingleStops(sentence), sources });
    const [subject] = sources;
    if (subject) this.said.add(`${subject.collection}/${subject.id}`);
  }

  unsaid<Item extends { id: string }>(collection: CollectionName, items: Item[]): Item[] {
    return items.filter(({ id }) => !this.said.has(`${collection}/${id}`));
  }

  /** Names the first few that are still unsaid, and gives the total if that leaves any out. */
  list<Item extends { id: string }>(
    collection: CollectionName,
    items: Item[],
    sayOne: (script: Script, item: Item) => void,
    totalPhrase: Phrase,
    { total = items.length, most = this.depth.items } = {},
  ): void {
    for (const item of this.unsaid(collection, items).slice(0, most)) sayOne(this, item);
    const named = items.length - this.unsaid(collection, items).length;
    if (total > named) this.say(this.phrase(totalPhrase, { total }));
  }

  /** Puts an introduction before what `write` says. False, and silent, if that is nothing. */
  introduce(introduction: string, write: () => void): boolean {
    const start = this.lines.length;
    write();
    if (this.lines.length === start) return false;
    this.lines.splice(start, 0, { text: introduction, sources: [] });
    return true;
  }

  quote(text: string): string {
    return speakable(withoutMailPrefixes(text), this.depth.quoted) || this.phrase('untitled');
  }

  /** Empty for a name that cannot be spoken, such as an address. */
  name(name: string): string {
    return speakable(name, LONGEST_NAME);
  }

  person(name: string): string {
    return this.name(spokenName(name));
  }

  /** The first name alone, where the sentence before has just given the whole of it and no other's. */
  contactName(contactId: string | null, before = this.lines.at(-1)?.text ?? ''): string {
    const name = this.person(this.facts.contacts.get(contactId ?? '')?.name ?? '');
    const firstName = PLAIN_FULL_NAME.exec(name)?.[1];
    if (!firstName || FORMS_OF_ADDRESS.has(firstName) || !before.includes(name)) return name;
    return before.replaceAll(name, '').includes(firstName) ? name : firstName;
  }

  time(at: number): string {
    return spokenTime(at, this.facts.profile);
  }

  day(at: number): string {
    return spokenDay(at, this.facts.now, this.facts.profile);
  }
}
