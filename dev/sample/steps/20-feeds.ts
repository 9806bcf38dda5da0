import { addFeed } from '@/backend/feeds/add';
import type { UserScope } from '@/backend/records/user-scope';

import type { Ports } from '../../addresses';
import { paperUrl } from '../../servers/feeds';

export async function addSample(user: UserScope, ports: Ports): Promise<void> {
  const watch = (title: string, paper: string, keywords: string[]): Promise<string> =>
    addFeed(user, { sourceType: 'rss', title, url: paperUrl(ports, paper), keywords });
  await watch('Energy', 'energy', ['energy', 'grid', 'gas', 'solar']);
  await watch('Markets', 'markets', []);
  await addFeed(user, { sourceType: 'currentEvents', keywords: [] });
}
