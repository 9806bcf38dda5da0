import { DAY } from '@/constants/time';
import type { Contact } from '@/types/contact';
import type { SignalItem } from '@/types/signal';

import { groupBy } from '../../lists';
import type { BriefFacts, Mention } from './facts';
import { promisesDue, sayPromise } from './promises';
import { ref, type Script } from './script';

export function daysSilent({ now }: BriefFacts, { lastInteractionAt }: Contact): number {
  return Math.floor((now - (lastInteractionAt ?? now)) / DAY);
}

/** A person or firm that the news names, with the best story about it. */
interface NamedInNews {
  of: Mention['of'];
  signal: SignalItem;
  contacts: Contact[];
}

function namedInNews({ news, contacts }: BriefFacts): NamedInNews[] {
  const mentions = news.stories.flatMap(({ signal, mentions: found }) =>
    found.flatMap((mention) => {
      const contact = contacts.get(mention.contactId);
      return contact ? { ...mention, signal, contact } : [];
    }),
  );
  return [...groupBy(mentions, ({ key }) => key).values()].map((same) => ({
    ...same[0],
    contacts: [...new Set(same.map(({ contact }) => contact))],
  }));
}

function newsSentence(script: Script, named: NamedInNews, contact: Contact, before = ''): string {
  const params = {
    name: script.contactName(contact.id, before) || script.phrase('aContact'),
    company: script.name(contact.company),
    count: named.contacts.length - 1,
  };
  if (named.of === 'person') return script.phrase('relations.personInNews', params);
  return params.count > 0
    ? script.phrase('relations.sharedFirmInNews', params)
    : script.varied(['relations.firmInNews.a', 'relations.firmInNews.b'], params);
}

/** Says how long a contact has been quiet, together with their news, which it takes from `unsaid`. */
function sayQuiet(script: Script, contact: Contact, unsaid: Set<NamedInNews>): void {
  const sentence = script.varied(['relations.quiet.a', 'relations.quiet.b', 'relations.quiet.c'], {
    name: script.person(contact.name) || script.phrase('aContact'),
    days: daysSilent(script.facts, contact),
  });
  const named = [...unsaid].find(({ contacts }) => contacts.some(({ id }) => id === contact.id));
  if (!named) return script.say(sentence, ref('contacts', contact));
  unsaid.delete(named);
  script.say(
    `${sentence} ${newsSentence(script, named, contact, sentence)}`,
    ref('contacts', contact),
    ref('signals', named.signal),
  );
}

function sayPeople(script: Script): void {
  const inNews = namedInNews(script.facts);
  const unsaid = new Set(inNews);
  const { first, total } = script.facts.quietContacts;
  const sayOne = (_script: Script, contact: Contact): void => sayQuiet(script, contact, unsaid);
  script.list('contacts', first, sayOne, 'relations.quietTotal', { total });

  for (const named of [...unsaid].slice(0, script.depth.items)) {
    const [contact] = named.contacts;
    if (contact)
      script.say(
        newsSentence(script, named, contact),
        ref('contacts', contact),
        ref('signals', named.signal),
      );
  }
  if (unsaid.size > script.depth.items) {
    const touched = new Set(inNews.flatMap(({ contacts }) => contacts));
    script.say(script.phrase('relations.newsTotal', { total: touched.size }));
  }
}

export function sayRelations(script: Script): void {
  const { facts } = script;
  const spoke = script.introduce(script.varied(['relations.intro.a', 'relations.intro.b']), () => {
    sayPeople(script);
    const owed = promisesDue(facts, 'owed', 'byToday');
    script.list('commitments', owed, sayPromise, 'promise.owedTotal');
  });
  if (spoke) return;
  const cameUpEarlier =
    facts.quietContacts.total > 0 || promisesDue(facts, 'owed', 'byToday').length > 0;
  script.say(
    cameUpEarlier
      ? script.phrase('relations.nobodyElse')
      : script.varied(['relations.none.a', 'relations.none.b']),
  );
}
