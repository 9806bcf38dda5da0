import { widgetSnapshot, type WidgetSnapshot } from '@/domain/widget-snapshot';
import { translatorFor } from '@/locales';

import { deviceLocale } from '../profile';
import { whenSettled } from '../records/when-settled';
import type { Runtime } from '../runtime';

const SOURCES = ['users', 'briefs', 'accounts', 'messages', 'drafts'] as const;
/** Keeps the first refresh out of the app's start. */
const FIRST_REFRESH_MS = 1_000;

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

  async function refresh(): Promise<void> {
    const snapshot = await currentSnapshot(runtime);
    // The system rations widget updates.
    if (JSON.stringify(snapshot) === shown) return;
    await widgets.show(snapshot);
    shown = JSON.stringify(snapshot);
  }
  const update = (): void => void refresh().catch(runtime.reportCrash);

  widgets.onRequest(() => currentSnapshot(runtime));
  setTimeout(update, FIRST_REFRESH_MS);
  runtime.session.whileSignedIn(({ records }) => {
    const stop = whenSettled(records, SOURCES, update);
    return () => {
      stop();
      update();
    };
  });
  return refresh;
}
