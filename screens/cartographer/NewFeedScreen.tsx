import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { urlField } from '@/components/field-kinds';
import { FormField } from '@/components/FormField';
import { PageHeader } from '@/components/Headers';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { limits } from '@/constants/limits';
import { useTable } from '@/hooks/use-records';
import { useOnline, useTrpc } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { confirmByTouch } from '@/lib/haptics';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

import { newFeedForm } from './feed-forms';
import { FeedPreview } from './FeedPreview';

export function NewFeedScreen(): ReactElement {
  const t = useText();
  const online = useOnline();
  const add = useMutation(useTrpc().feeds.add.mutationOptions({ onSuccess: announce }));
  const isFull = useTable('feeds', ({ all }) => all.length >= limits.feeds) && add.isIdle;
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(newFeedForm),
    defaultValues: { sourceType: 'rss' as const, url: '', keywords: '' },
  });
  const [sourceType, url, keywords] = useWatch({
    control,
    name: ['sourceType', 'url', 'keywords'],
  });
  const canAdd = online && !isFull;
  const submit = handleSubmit((feed) => canAdd && !add.isPending && add.mutate(feed));

  function announce(): void {
    confirmByTouch();
    showToast({ message: t('feeds.added') });
  }
  useEffect(() => {
    if (add.isSuccess) goBack();
  }, [add.isSuccess]);

  const footer = (
    <>
      <ErrorNotice error={add.error} />
      {isFull && <Notice tone="gold">{t('feeds.errors.limit', { most: limits.feeds })}</Notice>}
      <Button
        label={t('feeds.form.add')}
        busy={add.isPending}
        disabled={!canAdd}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen
      header={<PageHeader leave="close" title={t('feeds.new')} />}
      footer={footer}
      offlineDetail={t('feeds.offline')}
    >
      <SegmentedTabs
        value={sourceType}
        onChange={(type) => setValue('sourceType', type)}
        options={[
          { value: 'rss', label: t('feeds.form.rss') },
          { value: 'currentEvents', label: t('feeds.currentEvents') },
        ]}
      />
      {sourceType === 'rss' ? (
        <FormField
          control={control}
          name="url"
          label={t('feeds.form.address')}
          hint={t('feeds.form.addressHint')}
          placeholder="example.com"
          {...urlField}
        />
      ) : (
        <Notice icon="globe">{t('feeds.form.currentEventsHint')}</Notice>
      )}
      <FormField
        control={control}
        name="keywords"
        label={t('feeds.form.keywords')}
        hint={t('feeds.form.keywordsHint')}
        placeholder={t('feeds.form.keywordsExample')}
        autoCapitalize="none"
        onSubmitEditing={() => void submit()}
      />
      <FeedPreview url={sourceType === 'rss' ? url : null} typedKeywords={keywords} />
      <DiscardGuard
        isDirty={Boolean(url || keywords)}
        isSaved={() => add.isSuccess || add.isPending}
      />
    </Screen>
  );
}
