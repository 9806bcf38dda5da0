import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { providerOfAddress, usualServers } from '@/domain/mail/providers';
import { useTrpc } from '@/hooks/use-runtime';
import type { Account } from '@/types/account';
import {
  mailboxAddress,
  mailServerSchema,
  passwordLoginSchema,
  type MailProvider,
  type MailServer,
} from '@/types/mail-login';

const typedServer = mailServerSchema.extend({
  port: z.string().transform(Number).pipe(mailServerSchema.shape.port),
});
const formSchema = passwordLoginSchema.extend({ imap: typedServer, smtp: typedServer });
const resolver = zodResolver(formSchema, {
  error: ({ path = [] }) => `accounts.invalid.${String(path.at(-1))}`,
});

export type PasswordLogin = z.output<typeof formSchema>;
export type MailboxForm = UseFormReturn<z.input<typeof formSchema>, unknown, PasswordLogin>;

function asTyped(server: MailServer): z.input<typeof typedServer> {
  return { ...server, port: String(server.port) };
}

/** The form follows the typed address, except in what the user has set themselves. */
export function useMailboxForm(account: Account | undefined): {
  form: MailboxForm;
  hasAddress: boolean;
  provider: MailProvider | undefined;
  signInProviders: MailProvider[];
} {
  const { data: listed = [] } = useQuery(useTrpc().mailbox.providers.queryOptions());
  const { imap, smtp } = account?.login ?? usualServers('');
  const form = useForm({
    resolver,
    defaultValues: {
      address: account?.address ?? '',
      username: account?.login?.username ?? '',
      password: '',
      imap: asTyped(imap),
      smtp: asTyped(smtp),
    },
  });
  const { control, getFieldState, setValue } = form;
  const address = mailboxAddress.safeParse(useWatch({ control, name: 'address' })).data;
  const provider =
    listed.find(({ id }) => id === account?.login?.providerId) ??
    providerOfAddress(address ?? '', listed);

  const isNew = !account;
  useEffect(() => {
    if (!address || !isNew) return;
    const servers = provider ?? usualServers(address);
    if (!getFieldState('username').isTouched) setValue('username', address);
    for (const name of ['imap', 'smtp'] as const) {
      if (!getFieldState(name).isTouched) setValue(name, asTyped(servers[name]));
    }
  }, [address, provider, isNew, getFieldState, setValue]);

  // A company's own domain may be hosted by any of the listed providers.
  const signInProviders = (provider ? [provider] : listed).filter(({ hasOAuth }) => hasOAuth);
  return { form, hasAddress: Boolean(address), provider, signInProviders };
}
