import { HOUR } from '@/constants/time';
import type { Account } from '@/types/account';
import type { Feed } from '@/types/feed';

import type { BriefFacts } from './facts';
import { ref, type Script } from './script';

const STALE_AFTER_MS = 3 * HOUR;

function isStale({ lastSyncAt }: Account | Feed, now: number): boolean {
  return lastSyncAt === null || now - lastSyncAt > STALE_AFTER_MS;
}

/** The account of this kind that is furthest behind, if any is. */
export function accountBehind(facts: BriefFacts, kind: Account['kind']): Account | undefined {
  return facts.accounts
    .filter((one) => one.kind === kind && (one.status !== 'connected' || isStale(one, facts.now)))
    .sort((a, b) => (a.lastSyncAt ?? 0) - (b.lastSyncAt ?? 0))[0];
}

export function hasAccount(facts: BriefFacts, kind: Account['kind']): boolean {
  return facts.accounts.some((account) => account.kind === kind);
}

export function sayAccountGap(script: Script, account: Account | undefined): void {
  if (!account || script.unsaid('accounts', [account]).length === 0) return;
  const { kind, lastSyncAt, status } = account;
  const sentences = [
    lastSyncAt === null
      ? script.phrase(`gap.${kind}.never`)
      : script.phrase(`gap.${kind}.stale`, { when: script.day(lastSyncAt) }),
  ];
  if (status === 'expired') sentences.push(script.phrase('gap.reconnect'));
  script.say(sentences.join(' '), ref('accounts', account));
}

/** Says that there are no meetings only where a working calendar shows it. */
export function sayNoMeetings(script: Script, sentence: string): void {
  if (!hasAccount(script.facts, 'calendar')) script.say(script.phrase('gap.calendar.absent'));
  else if (!accountBehind(script.facts, 'calendar')) script.say(sentence);
}

/** True if there was a gap to tell of. */
export function sayFeedGap(script: Script): boolean {
  const { news, now } = script.facts;
  const behind = news.feeds.filter((feed) => feed.error !== null || isStale(feed, now));
  const [first] = behind;
  if (!first) return false;
  script.say(
    script.phrase('gap.feed', { count: behind.length, title: script.name(first.title) }),
    ref('feeds', first),
  );
  return true;
}
