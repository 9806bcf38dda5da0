import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useText } from '@/hooks/use-text';

import { useFirstBriefText } from './brief-text';
import { BriefNowButton } from './BriefNowButton';

export function NoBriefs({ show }: { show: (id: string) => void }): ReactElement {
  const t = useText();
  return (
    <EmptyState icon="sunrise" title={t('brief.list.empty')} message={useFirstBriefText()}>
      <BriefNowButton show={show} />
    </EmptyState>
  );
}
