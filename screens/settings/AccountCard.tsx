import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipRow, Column, Row } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useProfile } from '@/hooks/use-profile';
import { useSession } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';

import { CodeForm } from '../sign-in/CodeForm';
import { useRequestCode } from '../sign-in/use-sign-in';

export function AccountCard(): ReactElement {
  const { name, email } = useProfile();
  const isUnverified = useSession(({ identity }) => identity?.emailVerified === false);
  return (
    <Card highlighted>
      <Row gap="md">
        <Avatar name={name} diameter={56} />
        <Column grow>
          {name !== '' && (
            <Text size="reading" weight="bold">
              {name}
            </Text>
          )}
          <Text tone="muted">{email}</Text>
        </Column>
      </Row>
      {isUnverified && <ConfirmAddress email={email} />}
    </Card>
  );
}

function ConfirmAddress({ email }: { email: string }): ReactElement {
  const t = useText();
  const requestCode = useRequestCode('verify');
  return (
    <>
      <Text size="caption" tone="muted">
        {t('settings.unverified')}
      </Text>
      <ErrorNotice error={requestCode.error} />
      <ChipRow>
        <Chip
          emphasis
          icon="mail"
          label={t('settings.sendCode')}
          busy={requestCode.isPending}
          onPress={() => requestCode.mutate(email)}
        />
      </ChipRow>
      {requestCode.isSuccess && (
        <Sheet title={t('signIn.code.title')} onClose={requestCode.reset}>
          <Text tone="muted">{t('signIn.code.sentTo', { email })}</Text>
          <CodeForm email={email} purpose="verify" />
        </Sheet>
      )}
    </>
  );
}
