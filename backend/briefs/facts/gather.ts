import type { Query } from 'firebase-admin/firestore';

import { DAY } from '@/constants/time';
import { FULL_DEPTH } from '@/domain/briefs/compose';
import type { BriefFacts } from '@/domain/briefs/compose/facts';
import { openStatuses } from '@/domain/commitments';
import { isQuiet } from '@/domain/drift';
import { chunk } from '@/domain/lists';
import { addLocalDays, startOfLocalDay } from '@/domain/local-time';
import { meetingsOn } from '@/domain/meetings';
import type { Commitment } from '@/types/commitment';
import { undecidedStatuses, type Draft } from '@/types/draft';
import type { Meeting } from '@/types/meeting';

import { countQuietContacts, quietContacts } from '../../contacts/lookup';
import { countOf, firstAndTotal, MOST_ALTERNATIVES } from '../../records/queries';
import type { UserScope } from '../../records/user-scope';
import { gatherNews, NO_NEWS } from './news';

/** One more than a section names, since the opening may take one. */
const FIRST_FEW = FULL_DEPTH.items + 1;
const IDS_PER_QUERY = Math.floor(MOST_ALTERNATIVES / openStatuses.length);

interface Days {
  todayStarts: number;
  tomorrowEnds: number;
}

function onlyOpen(commitments: Query): Query {
  return commitments.where('status', 'in', openStatuses);
}

async function merged<Item extends { id: string }>(lists: Promise<Item[]>[]): Promise<Item[]> {
  return [...new Map((await Promise.all(lists)).flat().map((item) => [item.id, item])).values()];
}

function commitmentsFor(user: UserScope, days: Days, meetings: Meeting[]): Promise<Commitment[]> {
  const attendeeIds = [
    ...new Set(meetings.flatMap(({ attendeeContactIds }) => attendeeContactIds)),
  ];
  return merged([
    user.list('commitments', (all) => onlyOpen(all).where('dueAt', '<', days.tomorrowEnds)),
    user.list('commitments', (all) => all.where('doneAt', '>=', days.todayStarts)),
    ...chunk(attendeeIds, IDS_PER_QUERY).map((ids) =>
      user.list('commitments', (all) => onlyOpen(all).where('contactId', 'in', ids)),
    ),
  ]);
}

function draftsFor(user: UserScope, days: Days): Promise<Draft[]> {
  return merged([
    user.list('drafts', (all) => all.where('status', 'in', undecidedStatuses)),
    user.list('drafts', (all) => all.where('decidedAt', '>=', days.todayStarts)),
  ]);
}

/** Reads what a brief may name, and only counts the rest. */
export async function gatherFacts(
  user: UserScope,
  occasion: Pick<BriefFacts, 'type' | 'date' | 'now' | 'told'>,
): Promise<BriefFacts> {
  const { type, date, now, told } = occasion;
  const { profile } = user;
  const days = {
    todayStarts: startOfLocalDay(date, profile.timezone),
    tomorrowEnds: startOfLocalDay(addLocalDays(date, 2), profile.timezone),
  };
  const [meetings, news, drafts, quiet, waitingMail, suggestions, accounts, scenarios] =
    await Promise.all([
      // An all-day event ends at midnight in some zone, which may be up to a day before ours.
      user.list('meetings', (all) =>
        all.where('endAt', '>', days.todayStarts - DAY).where('startAt', '<', days.tomorrowEnds),
      ),
      type === 'morning' ? gatherNews(user, now, told) : NO_NEWS,
      draftsFor(user, days),
      quietContacts(user, FIRST_FEW).then((found) => found.filter((one) => isQuiet(one, now))),
      firstAndTotal(user, 'messages', FIRST_FEW, (all) =>
        all.where('state', '==', 'waiting').where('receivedAt', '<=', now).orderBy('receivedAt'),
      ),
      firstAndTotal(user, 'suggestions', FIRST_FEW, (all) =>
        all.where('status', '==', 'open').orderBy('createdAt', 'desc'),
      ),
      user.list('accounts'),
      user.list('scenarios', (all) => all.where('evidence', '!=', [])),
    ]);
  const [commitments, openCommitments, quietTotal] = await Promise.all([
    commitmentsFor(
      user,
      days,
      type === 'morning' ? meetingsOn(meetings, date, profile.timezone) : [],
    ),
    countOf(onlyOpen(user.collection('commitments'))),
    quiet.length < FIRST_FEW ? quiet.length : countQuietContacts(user),
  ]);
  const mentions = news.stories.flatMap((story) => story.mentions);
  const contacts = await user.getMany('contacts', [
    ...meetings.flatMap(({ attendeeContactIds }) => attendeeContactIds),
    ...[...commitments, ...drafts, ...mentions].flatMap(({ contactId }) => contactId ?? []),
  ]);
  return {
    ...occasion,
    profile,
    meetings,
    commitments,
    openCommitments,
    contacts: new Map([...contacts, ...quiet].map((contact) => [contact.id, contact])),
    quietContacts: { first: quiet, total: quietTotal },
    waitingMail,
    suggestions,
    drafts,
    accounts,
    news,
    scenarios,
  };
}
