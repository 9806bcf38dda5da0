import type { ReactElement } from 'react';

import { useOnline } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { goBack } from '@/lib/navigation';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { PageHeader } from './Headers';
import { Screen } from './Screen';
import { Spinner } from './Spinner';

/** What a record's screen shows until the record is there, or when it is not to be had. */
export function MissingScreen({
  title = 'Dayward',
  isLoading,
}: {
  title?: string;
  isLoading?: boolean;
}): ReactElement {
  const t = useText();
  const online = useOnline();
  return (
    <Screen header={<PageHeader title={title} />}>
      {isLoading ? (
        <Spinner />
      ) : (
        <EmptyState
          icon="help-circle"
          title={t('common.missing.title')}
          message={t(online ? 'common.missing.message' : 'common.missing.offline')}
        >
          <Button kind="secondary" label={t('common.close')} onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
