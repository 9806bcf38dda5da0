import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useText } from '@/hooks/use-text';

import { useBriefRequest } from './use-brief-request';

interface BriefNowButtonProps {
  kind?: 'primary' | 'secondary' | 'quiet';
  show: (id: string) => void;
}

export function BriefNowButton({ kind, show }: BriefNowButtonProps): ReactElement {
  const t = useText();
  const { briefNow, isBusy, isDisabled } = useBriefRequest(show);
  return (
    <Button
      kind={kind}
      icon="zap"
      label={t('brief.briefMeNow')}
      busy={isBusy}
      disabled={isDisabled}
      onPress={briefNow}
    />
  );
}
