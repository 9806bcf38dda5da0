import { widgetSnapshot, type WidgetSnapshot } from '@/domain/widget-snapshot';
import { translatorFor } from '@/locales';

import { deviceLocale } from '../profile';
import type { Runtime } from '../runtime';

const SOURCES = ['users', 'briefs', 'accounts', 'messages', 'drafts'] as const;
/** A sync changes several collections in a burst. */
const QUIET_MS = 1_000;

async function currentSnapshot({ session }: Runtime): Promise<WidgetSnapshot> {
  await (await session.account())?.records.load(...SOURCES);
  // Asked again, since the user may have signed out during the load.
  const records = session.store.getState().account?.records;
  const profile = records?.profile;
  const sources = profile && {
    profile,
    briefs: records.all('briefs'),
    accounts: records.all('accounts'),
    messages: records.all('messages'),
    drafts: records.all('drafts'),
  };
  return widgetSnapshot(
    sources ?? null,
    Date.now(),
    translatorFor(profile?.locale ?? deviceLocale()),
  );
}

/** Refreshes the widgets after each sync, sign-in and sign-out. Returns a way to do so at once. */
export function attachWidgets(runtime: Runtime): () => Promise<void> {
  const { widgets } = runtime.services;
  let shown = '';
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function refresh(): Promise<void> {
    const snapshot = await currentSnapshot(runtime);
    // The system rations widget updates.
    if (JSON.stringify(snapshot) === shown) return;
    await widgets.show(snapshot);
    shown = JSON.stringify(snapshot);
  }
  function refreshIn(delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => void refresh().catch(runtime.reportCrash), delay);
  }

  widgets.onRequest(() => currentSnapshot(runtime));
  refreshIn(QUIET_MS);
  runtime.session.whileSignedIn(({ records }) => {
    const unsubscribe = records.store.subscribe(({ tables }, before) => {
      if (SOURCES.some((name) => tables[name] !== before.tables[name])) refreshIn(QUIET_MS);
    });
    return () => {
      unsubscribe();
      refreshIn(0);
    };
  });
  return refresh;
}
