import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkRow, RowGroup } from '@/components/ListRows';
import { useTable } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';

const steps = {
  both: { icon: 'link', href: '/accounts' },
  email: { icon: 'mail', href: '/connect-mailbox' },
  calendar: { icon: 'calendar', href: '/connect-calendar' },
} as const;

/** Leads to whichever of mail and calendar is not linked yet. */
export function ConnectPrompt({ explains }: { explains?: boolean }): ReactElement | null {
  const t = useText();
  const missing = useTable('accounts', ({ all, hasSynced }) => {
    const kinds = (['email', 'calendar'] as const).filter(
      (kind) => hasSynced && !all.some((account) => account.kind === kind),
    );
    return kinds.length > 1 ? 'both' : kinds[0];
  });
  if (!missing) return null;
  return (
    <RowGroup>
      <LinkRow
        icon={steps[missing].icon}
        title={t(`accounts.prompt.${missing}`)}
        detail={explains ? t('accounts.prompt.why') : undefined}
        onPress={() => router.push(steps[missing].href)}
      />
    </RowGroup>
  );
}
