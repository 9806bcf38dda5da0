import { router } from 'expo-router';

import { sourceHref } from '@/lib/links';
import { openRecord } from '@/lib/navigation';

export function openBrief(id: string): void {
  openRecord({ collection: 'briefs', id });
}

/** From the list, back to the player beneath it. */
export function returnToBrief(id: string): void {
  router.dismissTo(sourceHref({ collection: 'briefs', id }));
}

/** Within the player. */
export function switchBrief(id: string): void {
  router.setParams({ id });
}
