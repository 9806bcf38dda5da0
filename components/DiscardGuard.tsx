import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { useText } from '@/hooks/use-text';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  isDirty: boolean;
  /** Asked at the moment of leaving, so that a form can save and leave in one handler. */
  isSaved: () => boolean;
}

/** Asks before a form with unsaved text is left, by button, gesture or back key. */
export function DiscardGuard({ isDirty, isSaved }: DiscardGuardProps): ReactElement | null {
  const t = useText();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) =>
    isSaved() ? navigation.dispatch(data.action) : setLeaving(data.action),
  );
  return (
    leaving && (
      <ConfirmSheet
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
