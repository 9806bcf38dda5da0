import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PageHeader } from '@/components/Headers';
import { ErrorNotice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { useOnline } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';

import { ImportSummary } from './ImportSummary';
import { useContactImport } from './use-contact-import';

export function ImportScreen(): ReactElement {
  const t = useText();
  const online = useOnline();
  const { preview, count, isReading, progress, error, chooseFile, start } = useContactImport();
  const isWriting = progress !== null;
  return (
    <Screen
      header={<PageHeader leave="close" title={t('arbiter.import.title')} />}
      offlineDetail={t('arbiter.needsConnection')}
      footer={
        <>
          <ErrorNotice error={error} />
          {isWriting && <ProgressBar label={t('arbiter.import.writing')} fraction={progress} />}
          {count > 0 && (
            <Button
              label={isWriting ? t('arbiter.import.writing') : t('arbiter.import.start', { count })}
              busy={isWriting}
              disabled={!online}
              onPress={start}
            />
          )}
          <Button
            kind={count > 0 ? 'quiet' : 'primary'}
            label={t(preview ? 'arbiter.import.chooseAnother' : 'arbiter.import.choose')}
            busy={isReading}
            disabled={!online || isWriting}
            onPress={chooseFile}
          />
        </>
      }
    >
      {preview ? (
        <ImportSummary preview={preview} />
      ) : (
        <EmptyState
          icon="download"
          title={t('arbiter.import.intro.title')}
          message={t('arbiter.import.intro.message')}
        />
      )}
    </Screen>
  );
}
