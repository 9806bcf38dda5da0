import type { ReactElement } from 'react';

import { LinkRow, RowGroup } from '@/components/ListRows';
import { useTable } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { openScreen } from '@/lib/navigation';

import { useOpenProposals } from '../arbiter/use-open-proposals';

/** Leads from a linked mailbox to what it has brought. */
export function FoundInMail(): ReactElement | null {
  const t = useText();
  const people = useOpenProposals().length;
  const promises = useTable(
    'suggestions',
    ({ all }) => all.filter(({ status }) => status === 'open').length,
  );
  const waiting = useTable(
    'messages',
    ({ all }) => all.filter(({ state }) => state === 'waiting').length,
  );
  const findings = (
    [
      { key: 'waiting', count: waiting, icon: 'inbox', href: '/correspondent?tab=waiting' },
      { key: 'promises', count: promises, icon: 'check-square', href: '/keeper' },
      { key: 'people', count: people, icon: 'user-plus', href: '/contact-proposals' },
    ] as const
  ).filter(({ count }) => count > 0);
  if (findings.length === 0) return null;
  return (
    <RowGroup label={t('accounts.found.title')}>
      {findings.map(({ key, count, icon, href }) => (
        <LinkRow
          key={key}
          icon={icon}
          title={t(`accounts.found.${key}`, { count })}
          onPress={() => openScreen(href)}
        />
      ))}
    </RowGroup>
  );
}
