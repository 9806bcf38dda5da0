import { z } from 'zod';

import { DAY } from '@/constants/time';
import { openStatuses } from '@/domain/commitments';
import { addLocalDays, startOfLocalDay } from '@/domain/local-time';
import type { Contact } from '@/types/contact';

import { quietContacts } from '../../contacts/lookup';
import { foundIn, type Found } from '../../records/found';
import type { UserScope } from '../../records/user-scope';
import { factsAbout } from '../facts';
import { defineTool, firstOf, MOST_RESULTS } from './define';
import { search } from './memory';

const MOST_NAMESAKES = 3;
const MOST_OF_A_KIND = 4;

export const listQuietContacts = defineTool(
  'Lists the contacts who have gone quiet, the furthest past their usual rhythm first.',
  z.object({}),
  async (user) => ({ found: foundIn('contacts', await quietContacts(user, MOST_RESULTS)) }),
);

export const lookUpPerson = defineTool(
  'Finds a contact by name, with their open commitments, drafts, recent mail, meetings and facts.',
  z.object({ name: z.string() }),
  async (user, { name }) => {
    const matches = await search(user, name, ['contacts'], MOST_NAMESAKES);
    const histories = await Promise.all(
      matches.map(async (match) => [match, ...(await historyWith(user, match.record as Contact))]),
    );
    return { found: histories.flat() };
  },
);

async function historyWith(user: UserScope, { id, emails }: Contact): Promise<Found[]> {
  const [commitments, drafts, messages, meetings, facts] = await Promise.all([
    user.list('commitments', (all) =>
      all.where('contactId', '==', id).where('status', 'in', openStatuses).limit(MOST_RESULTS),
    ),
    user.list('drafts', (all) =>
      all.where('contactId', '==', id).where('status', '==', 'pending').limit(MOST_OF_A_KIND),
    ),
    emails.length === 0
      ? []
      : user.list('messages', (all) =>
          all
            .where('people', 'array-contains-any', emails)
            .orderBy('receivedAt', 'desc')
            .limit(MOST_OF_A_KIND),
        ),
    user.list('meetings', (all) =>
      all
        .where('attendeeContactIds', 'array-contains', id)
        .where('startAt', '<', user.server.now() + 7 * DAY)
        .orderBy('startAt', 'desc')
        .limit(MOST_OF_A_KIND),
    ),
    factsAbout(user, id),
  ]);
  return [
    ...foundIn('commitments', commitments),
    ...foundIn('drafts', drafts),
    ...foundIn('messages', messages),
    ...foundIn('meetings', meetings),
    ...facts,
  ];
}

export const listMeetings = defineTool(
  'Lists meetings, with who attends. Days count from today: 0 is today, 1 tomorrow, -1 yesterday.',
  z.object({
    firstDay: z.int().min(-365).max(365).default(0),
    lastDay: z.int().min(-365).max(365).default(7),
  }),
  (user, { firstDay, lastDay }) => {
    const startOf = (days: number): number =>
      startOfLocalDay(addLocalDays(user.today(), days), user.profile.timezone);
    return firstOf(user, 'meetings', (all) =>
      all
        .where('startAt', '>=', startOf(firstDay))
        .where('startAt', '<', startOf(lastDay + 1))
        .orderBy('startAt'),
    );
  },
);
