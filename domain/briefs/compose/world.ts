import { DAY } from '@/constants/time';
import type { Evidence, Scenario } from '@/types/scenario';

import { groupBy } from '../../lists';
import type { BriefFacts, NewsStory } from './facts';
import { sayFeedGap } from './gaps';
import { ref, type Script } from './script';
import { speakable } from './speakable';

const EVIDENCE_IS_NEW_MS = 3 * DAY;
/** Feeds call themselves "Le Monde - Actualités et Infos", of which people say the first part. */
const AFTER_THE_MASTHEAD = /\s[-–—|>·]\s.*|\s?:\s.*/u;

function evidenceKey(scenario: Scenario, { storyId }: Evidence): string {
  return `${scenario.id}/${storyId}`;
}

/** One piece for each story that no brief has counted for this scenario, newest first. */
function newEvidence({ now, told }: BriefFacts, scenario: Scenario): Evidence[] {
  const untold = scenario.evidence.filter(
    (piece) => now - piece.foundAt < EVIDENCE_IS_NEW_MS && !told.has(evidenceKey(scenario, piece)),
  );
  return [...groupBy(untold, ({ storyId }) => storyId).values()]
    .map(([piece]) => piece)
    .sort((a, b) => b.foundAt - a.foundAt);
}

function storyText(script: Script, text: string): string {
  return `${speakable(text, 2 * script.depth.quoted)}.`;
}

function sayScenario(script: Script, scenario: Scenario): void {
  const pieces = newEvidence(script.facts, scenario);
  const sources = [ref('scenarios', scenario)];
  const sentences = [
    script.phrase('evidence.found', {
      count: pieces.length,
      premise: script.quote(scenario.premise),
    }),
  ];
  const [latest] = pieces;
  if (latest && !script.facts.told.has(latest.storyId) && !script.tells.has(latest.storyId)) {
    sentences.push(script.phrase('evidence.headline', { story: storyText(script, latest.title) }));
    sources.push(ref('signals', { id: latest.signalId }));
    script.tells.add(latest.storyId);
  }
  for (const piece of pieces) script.tells.add(evidenceKey(scenario, piece));
  script.say(sentences.join(' '), ...sources);
}

export function sayEvidence(script: Script): void {
  const { facts } = script;
  const moved = facts.scenarios.filter((scenario) => newEvidence(facts, scenario).length > 0);
  script.list('scenarios', moved, sayScenario, 'evidence.total');
}

function sourceOf(script: Script, { signal }: NewsStory): string {
  return script.name(signal.sourceName.replace(AFTER_THE_MASTHEAD, ''));
}

function storySentence(script: Script, story: NewsStory, before: NewsStory | undefined): string {
  const params = {
    source: sourceOf(script, story),
    sources: story.sourceCount,
    story: storyText(script, story.condensed ?? story.signal.title),
  };
  if (story.sourceCount > 1) return script.phrase('world.severalSources', params);
  if (!params.source) return params.story;
  return before?.sourceCount === 1 && sourceOf(script, before) === params.source
    ? script.varied(['world.sameSource.a', 'world.sameSource.b', 'world.sameSource.c'], params)
    : script.varied(['world.story.a', 'world.story.b'], params);
}

function sayStories(script: Script): void {
  const { stories, isPartial } = script.facts.news;
  const untold = stories.filter(({ signal }) => !script.tells.has(signal.storyId));
  const chosen = untold.slice(0, script.depth.stories);
  chosen.forEach((story, index) => {
    script.say(storySentence(script, story, chosen[index - 1]), ref('signals', story.signal));
    script.tells.add(story.signal.storyId);
  });
  const count = untold.length - chosen.length;
  if (count > 0) script.say(script.phrase(isPartial ? 'world.manyMore' : 'world.more', { count }));
}

export function sayWorld(script: Script): void {
  const spoke = script.introduce(script.varied(['world.intro.a', 'world.intro.b']), () => {
    sayEvidence(script);
    sayStories(script);
  });
  if (sayFeedGap(script) || spoke) return;
  script.say(
    script.facts.news.feeds.length === 0
      ? script.phrase('world.noFeeds')
      : script.varied(['world.none.a', 'world.none.b']),
  );
}
