import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FormField } from '@/components/FormField';
import { PageHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { MissingScreen } from '@/components/MissingScreen';
import { Screen } from '@/components/Screen';
import { useFetchedRecord } from '@/hooks/use-records';
import { useOnline, useTrpc } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { confirmByTouch } from '@/lib/haptics';
import { goBack } from '@/lib/navigation';
import type { Feed } from '@/types/feed';

import { editFeedForm } from './feed-forms';
import { FeedPreview } from './FeedPreview';
import { StatusCard } from './StatusCard';
import { useEditFeed } from './use-feeds';

export function FeedScreen(): ReactElement {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: feed, isLoading } = useFetchedRecord('feeds', id);
  const [isConfirming, setConfirming] = useState(false);
  const remove = useMutation(useTrpc().feeds.remove.mutationOptions());
  if (!feed)
    return <MissingScreen title={t('feeds.one')} isLoading={isLoading || remove.isPending} />;
  return (
    <>
      <FeedForm feed={feed} isLeaving={isConfirming} onRemove={() => setConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('feeds.remove.question', { title: feed.title })}
          message={t('feeds.remove.message')}
          confirmLabel={t('feeds.remove.confirm')}
          busy={remove.isPending}
          error={remove.error}
          onConfirm={() => remove.mutate({ id }, { onSuccess: goBack })}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

interface FeedFormProps {
  feed: Feed;
  /** The feed is being removed, so unsaved text no longer matters. */
  isLeaving: boolean;
  onRemove: () => void;
}

function FeedForm({ feed, isLeaving, onRemove }: FeedFormProps): ReactElement {
  const t = useText();
  const online = useOnline();
  const edit = useEditFeed(feed.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(editFeedForm),
    defaultValues: { title: feed.title, keywords: feed.keywords.join(', ') },
  });
  const { dirtyFields, isDirty, isSubmitSuccessful } = formState;
  const typedKeywords = useWatch({ control, name: 'keywords' });
  const save = handleSubmit(({ title, keywords }) => {
    if (dirtyFields.title) edit({ title });
    if (dirtyFields.keywords) edit({ keywords });
    confirmByTouch();
  });
  useEffect(() => {
    if (isSubmitSuccessful) goBack();
  }, [isSubmitSuccessful]);

  const header = (
    <PageHeader leave="close" title={t('feeds.one')}>
      <IconButton
        icon="trash-2"
        tone="danger"
        label={t('feeds.remove.action')}
        disabled={!online}
        onPress={onRemove}
      />
    </PageHeader>
  );
  return (
    <Screen header={header} footer={<Button label={t('common.save')} onPress={save} />}>
      <StatusCard feed={feed} />
      <FormField control={control} name="title" label={t('feeds.form.name')} maxLength={100} />
      <FormField
        control={control}
        name="keywords"
        label={t('feeds.form.keywords')}
        hint={t('feeds.form.keywordsHint')}
        autoCapitalize="none"
      />
      <FeedPreview url={feed.url} typedKeywords={typedKeywords} />
      <DiscardGuard isDirty={isDirty} isSaved={() => isSubmitSuccessful || isLeaving} />
    </Screen>
  );
}
