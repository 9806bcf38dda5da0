import type { ReactElement } from 'react';

import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useText } from '@/hooks/use-text';

import type { Refusals } from './use-link-mailbox';

/** What each of a mailbox's two servers said to the login. */
export function ServerVerdicts({ refusals }: { refusals: Refusals }): ReactElement {
  const t = useText();
  const agree = refusals.imap?.code === refusals.smtp?.code;
  return (
    <Column gap="sm">
      {(agree ? (['imap'] as const) : (['imap', 'smtp'] as const)).map((name) => {
        const refusal = refusals[name];
        return (
          <Notice
            key={name}
            tone={refusal ? 'danger' : 'success'}
            icon={refusal ? 'alert-circle' : 'check-circle'}
          >
            {t('accounts.connect.verdict', {
              server: t(`accounts.connect.${agree ? 'bothServers' : name}`),
              verdict: t(refusal?.code ?? 'accounts.connect.accepted', refusal?.params),
            })}
          </Notice>
        );
      })}
    </Column>
  );
}
