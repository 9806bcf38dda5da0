import { router } from 'expo-router';

import { tabs } from '@/constants/tabs';
import type { SourceRef } from '@/types/common';

import { sourceHref } from './links';

/** Returns to a tab, since pushing one would stack a second set of tabs with no way back. */
export function openScreen(href: string): void {
  const isTab = tabs.some(({ path }) => path === href.split('?')[0]);
  if (isTab && router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

export function openRecord(source: SourceRef): void {
  openScreen(sourceHref(source));
}

/** A screen opened from a link or a widget has nothing behind it, so it leaves for Atlas. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
