import { useMutation } from '@tanstack/react-query';
import { Fragment, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Divider, Row } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { splitKeywords } from '@/domain/signals/keywords';
import { useOnline, useTrpc } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';

interface FeedPreviewProps {
  /** Null for "Current events". */
  url: string | null;
  typedKeywords: string;
}

/** Shows what a form's address and keywords would bring, until either is changed. */
export function FeedPreview({ url, typedKeywords }: FeedPreviewProps): ReactElement {
  const t = useText();
  const online = useOnline();
  const preview = useMutation(useTrpc().feeds.preview.mutationOptions());
  const request = { url, keywords: splitKeywords(typedKeywords) };
  const isCurrent = JSON.stringify(preview.variables) === JSON.stringify(request);

  if (!isCurrent || !preview.data)
    return (
      <>
        <Button
          kind="secondary"
          icon="eye"
          label={t('feeds.preview.show')}
          busy={isCurrent && preview.isPending}
          disabled={!online || url?.trim() === ''}
          onPress={() => {
            Keyboard.dismiss();
            preview.mutate(request);
          }}
        />
        {isCurrent && <ErrorNotice error={preview.error} />}
      </>
    );

  const { sourceNames, matching, total, headlines } = preview.data;
  return (
    <Card highlighted>
      <Column>
        <SectionLabel>{sourceNames.join(' · ')}</SectionLabel>
        <Text role="status" size="caption" tone="muted">
          {t('feeds.preview.matches', { count: matching, total })}
        </Text>
      </Column>
      {matching === 0 && <Text>{t('feeds.preview.none')}</Text>}
      {headlines.map(({ id, title, priority }) => (
        <Fragment key={id}>
          <Divider />
          <Row>
            <Column grow>
              <Text numberOfLines={2}>{title}</Text>
            </Column>
            {priority === 'high' && <Icon name="zap" size={14} />}
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}
