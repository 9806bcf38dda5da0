import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { addressField, urlField, verbatimField } from '@/components/field-kinds';
import { FormField } from '@/components/FormField';
import { PageHeader } from '@/components/Headers';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { Text } from '@/components/Text';
import { useOnline, useTrpc } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { confirmByTouch } from '@/lib/haptics';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { calendarLoginSchema, type CalendarLogin } from '@/types/calendar-login';

const kinds = calendarLoginSchema.shape.kind.options;

export function ConnectCalendarScreen(): ReactElement {
  const t = useText();
  const online = useOnline();
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  const isConnected = useRef(false);
  const connect = useMutation(useTrpc().calendar.connect.mutationOptions());
  const { control, handleSubmit, setValue, formState } = useForm<CalendarLogin>({
    resolver: zodResolver(calendarLoginSchema),
    defaultValues: { kind: 'link', url: '', username: '', password: '' },
  });
  const kind = useWatch({ control, name: 'kind' });

  function send(typed: CalendarLogin): void {
    const login = typed.kind === 'link' ? { ...typed, username: '', password: '' } : typed;
    connect.mutate(
      { login, accountId },
      {
        onSuccess({ meetings, unreadable }) {
          isConnected.current = true;
          confirmByTouch();
          const news = unreadable > 0 ? 'calendar.partlyRead' : 'calendar.connected';
          showToast({ message: t(news, { count: unreadable || meetings }) });
          goBack();
        },
      },
    );
  }

  return (
    <Screen
      offlineDetail={t('calendar.offline')}
      header={
        <PageHeader
          leave="close"
          title={t(accountId ? 'calendar.reconnectTitle' : 'calendar.title')}
        />
      }
      footer={
        <>
          <ErrorNotice error={connect.error} />
          <Button
            label={t('calendar.connect')}
            busy={connect.isPending}
            disabled={!online}
            onPress={() => void handleSubmit(send)()}
          />
        </>
      }
    >
      <SegmentedTabs
        options={kinds.map((value) => ({ value, label: t(`calendar.kinds.${value}`) }))}
        value={kind}
        onChange={(chosen) => {
          connect.reset();
          setValue('kind', chosen);
        }}
      />
      <Text tone="muted">{t(`calendar.about.${kind}`)}</Text>
      <FormField control={control} name="url" label={t(`calendar.address.${kind}`)} {...urlField} />
      {kind === 'caldav' && (
        <>
          <FormField
            control={control}
            name="username"
            label={t('calendar.username')}
            {...addressField}
          />
          <FormField
            control={control}
            secureTextEntry
            name="password"
            label={t('calendar.password')}
            hint={t('calendar.passwordHint')}
            {...verbatimField}
          />
        </>
      )}
      <Notice icon="lock">{t(`calendar.kept.${kind}`)}</Notice>
      <DiscardGuard isDirty={formState.isDirty} isSaved={() => isConnected.current} />
    </Screen>
  );
}
