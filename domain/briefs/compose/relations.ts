import { DAY } from '@/constants/time';
import type { Contact } from '@/types/contact';

import { driftOf } from '../../drift';
import type { BriefFacts } from './facts';
import { promisesDue, sayPromise } from './promises';
import { ref, type Script } from './script';

export function isQuiet({ now }: BriefFacts, contact: Contact): boolean {
  return !contact.muted && driftOf(contact, now) > 0;
}

export function daysSilent({ now }: BriefFacts, { lastInteractionAt }: Contact): number {
  return Math.floor((now - (lastInteractionAt ?? now)) / DAY);
}

function contactsInNews({ news, contacts }: BriefFacts): Contact[] {
  const ids = news.stories.flatMap(({ mentions }) => mentions.map(({ contactId }) => contactId));
  return [...new Set(ids)].flatMap((id) => contacts.get(id) ?? []);
}

/** One line for a person: how long they have been quiet, and whether they are in the news. */
function sayContact(script: Script, contact: Contact): void {
  const { facts } = script;
  const name = script.name(contact.name) || script.phrase('aContact');
  const sentences: string[] = [];
  const sources = [ref('contacts', contact)];
  if (isQuiet(facts, contact) && script.unsaid('contacts', [contact]).length > 0) {
    sentences.push(
      script.varied(['relations.quiet.a', 'relations.quiet.b', 'relations.quiet.c'], {
        name,
        days: daysSilent(facts, contact),
      }),
    );
  }
  for (const { signal, mentions } of facts.news.stories) {
    const mention = mentions.find(({ contactId }) => contactId === contact.id);
    if (!mention) continue;
    sentences.push(
      script.phrase(`relations.${mention.of}InNews`, {
        name: script.contactName(contact.id, sentences[0] ?? '') || name,
        company: script.name(contact.company),
      }),
    );
    sources.push(ref('signals', signal));
    break;
  }
  if (sentences.length > 0) script.say(sentences.join(' '), ...sources);
}

function sayContactsInNews(script: Script): void {
  const inNews = contactsInNews(script.facts);
  const isCovered = ({ id }: Contact): boolean =>
    script.lines.some(({ sources: [about, story] }) => about?.id === id && story !== undefined);
  const waiting = inNews.filter((contact) => !isCovered(contact));
  for (const contact of waiting.slice(0, script.depth.items)) sayContact(script, contact);
  if (waiting.length > script.depth.items)
    script.say(script.phrase('relations.newsTotal', { total: inNews.length }));
}

export function sayRelations(script: Script): void {
  const { facts } = script;
  const { first, total } = facts.quietContacts;
  const spoke = script.introduce(script.varied(['relations.intro.a', 'relations.intro.b']), () => {
    script.list('contacts', first, sayContact, 'relations.quietTotal', { total });
    sayContactsInNews(script);
    const owed = promisesDue(facts, 'owed', 'byToday');
    script.list('commitments', owed, sayPromise, 'promise.owedTotal');
  });
  if (spoke) return;
  const cameUpEarlier = total > 0 || promisesDue(facts, 'owed', 'byToday').length > 0;
  script.say(
    cameUpEarlier
      ? script.phrase('relations.nobodyElse')
      : script.varied(['relations.none.a', 'relations.none.b']),
  );
}
