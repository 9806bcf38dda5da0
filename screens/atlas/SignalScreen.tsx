import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { PageHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { ChipRow, Column } from '@/components/Layout';
import { LinkRow, RowGroup } from '@/components/ListRows';
import { MissingScreen } from '@/components/MissingScreen';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/use-now';
import { useFormat, useProfile } from '@/hooks/use-profile';
import { useFetchedRecord, useTable } from '@/hooks/use-records';
import { useServices } from '@/hooks/use-runtime';
import { useErrorToast, useText } from '@/hooks/use-text';
import { chatHref } from '@/lib/links';
import { openLink } from '@/lib/open-link';
import type { SignalItem } from '@/types/signal';

import { countryName } from './country-names';

export function SignalScreen(): ReactElement {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, isLoading } = useFetchedRecord('signals', id);
  if (!record) return <MissingScreen title={t('atlas.signal.title')} isLoading={isLoading} />;
  return <SignalDetail signal={record} />;
}

function SignalDetail({ signal }: { signal: SignalItem }): ReactElement {
  const t = useText();
  const format = useFormat();
  const now = useNow();
  const { locale } = useProfile();
  const { files } = useServices();
  const showError = useErrorToast();
  const { id, title, link, summary, publishedAt } = signal;

  const header = (
    <PageHeader title={t('atlas.signal.title')}>
      {link !== null && (
        <IconButton
          icon="share"
          label={t('atlas.signal.share')}
          onPress={() => void files.shareText(`${title}\n${link}`).catch(showError)}
        />
      )}
    </PageHeader>
  );
  const footer = (
    <>
      {link !== null && (
        <Button
          kind="secondary"
          icon="external-link"
          label={t('atlas.signal.open')}
          onPress={() => openLink(link)}
        />
      )}
      <Button
        icon="message-circle"
        label={t('atlas.signal.ask')}
        onPress={() => router.push(chatHref('cartographer', { collection: 'signals', id }))}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer} offlineDetail={t('atlas.offline')}>
      <Column gap="sm">
        <SectionLabel>{signal.sourceName}</SectionLabel>
        <Text selectable role="heading" aria-level={2} size="title" weight="bold">
          {title}
        </Text>
        <Text size="caption" tone="muted">
          {`${format.day(publishedAt, now)} · ${format.time(publishedAt)}`}
        </Text>
        <ChipRow>
          {signal.priority === 'high' && (
            <Chip emphasis icon="zap" label={t('atlas.highPriority')} />
          )}
          {signal.countries.map((code) => (
            <Chip key={code} label={countryName(code, locale)} />
          ))}
        </ChipRow>
      </Column>
      <Card>
        <Text selectable size="reading" tone={summary ? 'text' : 'muted'}>
          {summary || t('atlas.signal.noSummary')}
        </Text>
      </Card>
      <OtherSources signal={signal} />
    </Screen>
  );
}

function OtherSources({ signal }: { signal: SignalItem }): ReactElement | null {
  const t = useText();
  const others = useTable('signals', ({ all }) =>
    all.filter((item) => item.storyId === signal.storyId && item.sourceName !== signal.sourceName),
  );
  if (others.length === 0) return null;
  return (
    <RowGroup label={t('atlas.signal.otherSources')}>
      {others.map(({ id, sourceName, title }) => (
        <LinkRow
          key={id}
          title={sourceName}
          detail={title}
          onPress={() => router.setParams({ id })}
        />
      ))}
    </RowGroup>
  );
}
