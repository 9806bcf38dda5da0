import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ownAddressField, verbatimField } from '@/components/field-kinds';
import { FormField } from '@/components/FormField';
import { PageHeader } from '@/components/Headers';
import { LinkRow, RowGroup } from '@/components/ListRows';
import { MissingScreen } from '@/components/MissingScreen';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useMailSync } from '@/hooks/use-mail-sync';
import { useIsReady, useRecord } from '@/hooks/use-records';
import { useOnline } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { confirmByTouch } from '@/lib/haptics';
import type { Account } from '@/types/account';

import { useMailboxForm } from './mailbox-form';
import { ServerFields } from './ServerFields';
import { ServerVerdicts } from './ServerVerdicts';
import { useLinkMailbox } from './use-link-mailbox';

export function ConnectMailboxScreen(): ReactElement {
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  const account = useRecord('accounts', accountId);
  const isReady = useIsReady('accounts');
  if (accountId && !account) return <MissingScreen isLoading={!isReady} />;
  return <MailboxLogin account={account} />;
}

function MailboxLogin({ account }: { account: Account | undefined }): ReactElement {
  const t = useText();
  const online = useOnline();
  const { syncMail } = useMailSync();
  const { form, hasAddress, provider, signInProviders } = useMailboxForm(account);
  const { control, formState, getValues, handleSubmit } = form;
  const [wantsServers, setWantsServers] = useState(false);
  const isLinked = useRef(false);
  const link = useLinkMailbox(() => {
    isLinked.current = true;
    confirmByTouch();
    syncMail();
    router.dismissTo('/accounts');
  });
  const submit = (): void =>
    void handleSubmit((login) => {
      Keyboard.dismiss();
      link.mutate(login);
    })();

  const takesPassword = provider?.password !== 'none';
  const isTryingPassword = link.isPending && 'password' in link.variables;
  const disabled = !online || link.isPending;
  const name = provider?.name ?? '';

  return (
    <Screen
      header={
        <PageHeader
          leave="close"
          title={t(account ? 'accounts.reconnect' : 'accounts.connect.title')}
        />
      }
      offlineDetail={t('accounts.needsConnection')}
      footer={
        <>
          {link.data && <ServerVerdicts refusals={link.data} />}
          <ErrorNotice error={link.error} />
          {takesPassword && (
            <Button
              label={t('accounts.connect.submit')}
              busy={isTryingPassword}
              disabled={disabled}
              onPress={submit}
            />
          )}
        </>
      }
    >
      <FormField
        control={control}
        name="address"
        label={t('accounts.connect.address')}
        readOnly={Boolean(account)}
        {...ownAddressField}
      />
      {takesPassword && (
        <FormField
          control={control}
          name="password"
          label={t(`accounts.connect.${provider?.password === 'app' ? 'appPassword' : 'password'}`)}
          hint={
            provider?.password === 'app'
              ? t('accounts.connect.appPasswordHint', { name })
              : undefined
          }
          secureTextEntry
          onSubmitEditing={disabled ? undefined : submit}
          {...verbatimField}
        />
      )}
      {hasAddress &&
        signInProviders.map(({ id: providerId, name }) => (
          <Button
            key={providerId}
            kind={takesPassword ? 'secondary' : 'primary'}
            icon="log-in"
            label={t('accounts.connect.signInWith', { name })}
            disabled={disabled}
            onPress={() => link.mutate({ providerId, address: getValues('address') })}
          />
        ))}
      {!takesPassword && signInProviders.length === 0 && (
        <Notice tone="gold">{t('accounts.connect.noSignIn', { name })}</Notice>
      )}
      {takesPassword && provider && !wantsServers && (
        <RowGroup>
          <LinkRow
            icon="server"
            title={t('accounts.connect.servers')}
            detail={t('accounts.connect.filledIn', { name })}
            onPress={() => setWantsServers(true)}
          />
        </RowGroup>
      )}
      {takesPassword && hasAddress && (wantsServers || !provider) && (
        <>
          <FormField
            control={control}
            name="username"
            label={t('accounts.connect.username')}
            {...verbatimField}
          />
          <ServerFields form={form} name="imap" />
          <ServerFields form={form} name="smtp" />
        </>
      )}
      <Notice icon="lock">{t('accounts.connect.secretNote')}</Notice>
      <Notice icon="eye">{t('accounts.connect.readingNote')}</Notice>
      <DiscardGuard isDirty={formState.isDirty} isSaved={() => isLinked.current} />
    </Screen>
  );
}
