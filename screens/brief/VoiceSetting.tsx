import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ChoiceRow, RowGroup } from '@/components/ListRows';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { SheetRow } from '@/components/SheetRow';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { useProfile, useUpdateProfile } from '@/hooks/use-profile';
import { useTrpc } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';

export function VoiceSetting(): ReactElement {
  const t = useText();
  const { locale, voice } = useProfile();
  const updateProfile = useUpdateProfile();
  const { data, error, isFetching, refetch } = useQuery(
    useTrpc().briefs.voices.queryOptions(undefined, { staleTime: Infinity }),
  );
  const voices = data?.[locale];
  const chosen = voices?.find(({ id }) => id === voice) ?? voices?.[0];
  const title = t('brief.voice.title');
  return (
    <SheetRow icon="volume-2" title={title} detail={chosen?.name}>
      {(close) => (
        <Sheet title={title} onClose={close}>
          <Text tone="muted">{t('brief.voice.hint')}</Text>
          {voices && (
            <RowGroup>
              {voices.map(({ id, name }) => (
                <ChoiceRow
                  key={id}
                  title={name}
                  checked={id === chosen?.id}
                  onChange={() => {
                    updateProfile({ voice: id });
                    close();
                  }}
                />
              ))}
            </RowGroup>
          )}
          {isFetching && <Spinner />}
          <ErrorNotice error={error} />
          {error && (
            <Button kind="secondary" label={t('common.retry')} onPress={() => void refetch()} />
          )}
        </Sheet>
      )}
    </SheetRow>
  );
}
