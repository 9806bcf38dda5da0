import { router } from 'expo-router';

import { sourceHref } from '@/lib/links';

export function openSignal(id: string): void {
  router.push(sourceHref({ collection: 'signals', id }));
}
