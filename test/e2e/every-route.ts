import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { UserScope } from '@/backend/records/user-scope';
import type { CollectionName } from '@/constants/collections';
import type { RecordOf } from '@/types/records';

/** The routes that app/ defines, such as "/draft/[id]". */
export function definedRoutes() {
  return readdirSync(path.join(__dirname, '../../app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replaceAll(path.sep, '/').replace(/\(\w+\)\/|(index)?\.tsx$/g, '')}`);
}

export const signedOutVisits = {
  '/sign-in': ['/sign-in'],
  '/link': ['/link'],
};

/** For each route, the addresses that show it at its fullest in an account with the sample data. */
export async function signedInVisits(user: UserScope): Promise<Record<string, string[]>> {
  async function idOf<Name extends CollectionName>(
    collection: Name,
    fits: (record: RecordOf<Name>) => unknown = () => true,
  ) {
    const record = (await user.list(collection)).find(fits);
    if (!record) throw new Error(`The sample data has no fitting record in ${collection}.`);
    return encodeURIComponent(record.id);
  }
  const withoutParameters = definedRoutes().filter(
    (route) => !route.includes('[') && !(route in signedOutVisits),
  );
  return {
    ...Object.fromEntries(withoutParameters.map((route) => [route, [route]])),
    '/+not-found': ['/nowhere'],
    '/keeper': ['/keeper', '/keeper?tab=drafts'],
    '/brief/[id]': [`/brief/${await idOf('briefs', ({ type }) => type === 'morning')}`],
    '/chat/[pillar]': ['/chat/keeper', '/chat/concierge'],
    '/chat-message/[id]': [`/chat-message/${await idOf('chatMessages')}`],
    '/commitment/[id]': [`/commitment/${await idOf('commitments')}`],
    '/commitment/edit': [`/commitment/edit?id=${await idOf('commitments')}`],
    '/contact/[id]': ['/contact/amira'],
    '/contact/edit': ['/contact/edit?id=amira'],
    '/debrief/[id]': [`/debrief/${await idOf('debriefs')}`],
    '/draft/[id]': [`/draft/${await idOf('drafts', ({ reason }) => reason === 'chase')}`],
    '/feed/[id]': [`/feed/${await idOf('feeds', ({ keywords }) => keywords.length)}`],
    '/meeting/[id]': [
      `/meeting/${await idOf('meetings', ({ title }) => title === 'Budget sign-off')}`,
    ],
    '/message/[id]': [`/message/${await idOf('messages', ({ state }) => state === 'waiting')}`],
    '/note/[id]': [
      `/note/${await idOf('notes', ({ kind }) => kind === 'memo')}`,
      `/note/${await idOf('notes', ({ kind }) => kind === 'scribe')}`,
    ],
    '/scenario/[id]': [`/scenario/${await idOf('scenarios')}`],
    '/signal/[id]': [`/signal/${await idOf('signals')}`],
  };
}
