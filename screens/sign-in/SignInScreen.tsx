import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Logo } from '@/components/Logo';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useRuntime } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';

const schema = z.object({
  email: z.email('signIn.errors.email'),
  password: z.string().min(1, 'signIn.errors.noPassword'),
});

export function SignInScreen(): ReactElement {
  const t = useText();
  const { session } = useRuntime();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useMutation({
    mutationFn: async ({ email, password }: z.infer<typeof schema>) =>
      (await session.cloud()).signInWithPassword(email, password),
  });
  const submit = (): void => void handleSubmit((values) => signIn.mutate(values))();
  return (
    <Screen>
      <Logo />
      <FormField control={control} name="email" label={t('signIn.email')} />
      <FormField control={control} name="password" label={t('signIn.password')} secureTextEntry />
      <ErrorNotice error={signIn.error} />
      <Button label={t('signIn.submit')} busy={signIn.isPending} onPress={submit} />
    </Screen>
  );
}
