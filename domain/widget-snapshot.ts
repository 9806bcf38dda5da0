import { MINUTE } from '@/constants/time';
import { APP_SCHEME, widgetNames, type WidgetName } from '@/constants/widgets';
import type { Translate } from '@/locales';
import type { Account } from '@/types/account';
import type { Brief } from '@/types/brief';
import type { Draft } from '@/types/draft';
import type { Message } from '@/types/message';
import type { User } from '@/types/user';

import { statusOf } from './briefs/status';
import { localDateOf } from './local-time';

/** All that a widget shows, already translated. */
export interface WidgetContent {
  title: string;
  status: string;
  /** A line for each item. */
  details: string;
  link: string;
}

export type WidgetSnapshot = Record<WidgetName, WidgetContent>;

export interface WidgetSources {
  profile: User;
  briefs: readonly Brief[];
  accounts: readonly Account[];
  messages: readonly Message[];
  drafts: readonly Draft[];
}

interface Body {
  status: string;
  details: string[];
  path: string;
}

const MOST_DETAILS = 2;

/** `sources` is null when nobody is signed in. */
export function widgetSnapshot(
  sources: WidgetSources | null,
  now: number,
  t: Translate,
): WidgetSnapshot {
  const bodies = sources && {
    MorningBrief: briefBody('morning', sources, now, t),
    EveningBrief: briefBody('evening', sources, now, t),
    Correspondent: mailBody(sources, t),
    PendingDrafts: draftsBody(sources, t),
  };
  const contents = widgetNames.map((name): [WidgetName, WidgetContent] => {
    const { status, details, path } = bodies?.[name] ?? {
      status: t('widgets.signedOut'),
      details: [],
      path: '',
    };
    const shown = sources?.profile.lockEnabled
      ? []
      : details.filter(Boolean).slice(0, MOST_DETAILS);
    return [
      name,
      {
        title: t(`widgets.${name}.title`),
        status,
        details: shown.join('\n'),
        link: `${APP_SCHEME}://${path}`,
      },
    ];
  });
  return Object.fromEntries(contents) as WidgetSnapshot;
}

function briefBody(
  type: Brief['type'],
  { profile, briefs }: WidgetSources,
  now: number,
  t: Translate,
): Body {
  const today = localDateOf(now, profile.timezone);
  const brief = briefs.find((candidate) => candidate.type === type && candidate.date === today);
  const status = brief ? statusOf(brief, now) : 'pending';
  if (!brief || status === 'pending') {
    return {
      status: t('widgets.brief.next', { time: profile[`${type}Time`] }),
      details: [],
      path: 'briefs',
    };
  }
  const minutes = Math.max(1, Math.round(brief.durationMs / MINUTE));
  return {
    status: t(`widgets.brief.${status}`, { minutes }),
    details: [brief.headline],
    path: `brief/${brief.id}`,
  };
}

function mailBody({ accounts, messages }: WidgetSources, t: Translate): Body {
  const waiting = messages
    .filter(({ state }) => state === 'waiting')
    .sort((a, b) => b.receivedAt - a.receivedAt);
  const hasMailbox = accounts.some(({ kind }) => kind === 'email');
  return {
    status: hasMailbox ? t('widgets.waiting', { count: waiting.length }) : t('widgets.noMailbox'),
    details: waiting.map(
      ({ fromName, fromEmail, subject }) => `${fromName || fromEmail} · ${subject}`,
    ),
    path: 'correspondent',
  };
}

function draftsBody({ drafts }: WidgetSources, t: Translate): Body {
  const pending = drafts
    .filter(({ status }) => status === 'pending')
    .sort((a, b) => b.createdAt - a.createdAt);
  return {
    status: t('widgets.drafts', { count: pending.length }),
    details: pending.map(({ subject }) => subject),
    path: 'keeper?tab=drafts',
  };
}
