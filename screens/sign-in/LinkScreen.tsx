import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useSession } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { codePurpose, typedEmail } from '@/types/sign-in';

import { BrandPage } from './BrandPage';
import { CodeForm } from './CodeForm';

const linkSchema = z.object({ email: typedEmail, purpose: codePurpose, secret: z.string().min(1) });

/** Where the mailed link ends. It waits for a tap, so no link signs anyone in unnoticed. */
export function LinkScreen(): ReactElement {
  const t = useText();
  const link = linkSchema.safeParse(useLocalSearchParams()).data;
  const account = useSession((session) => session.account);
  const [isProved, setIsProved] = useState(false);

  // The link may have opened over the running app, which a redirect would start a second time.
  useEffect(() => {
    if (isProved && account) router.dismissTo('/');
  }, [isProved, account]);

  const signedInAs = account?.records.profile?.email ?? link?.email;
  return (
    <BrandPage
      title={link ? t(`signIn.mail.${link.purpose}.subject`) : 'Dayward'}
      subtitle={link?.email}
    >
      {link && link.email === signedInAs ? (
        <CodeForm
          email={link.email}
          purpose={link.purpose}
          linkSecret={link.secret}
          onProved={() => setIsProved(true)}
        />
      ) : (
        <Notice tone="danger">
          {t(link ? 'signIn.errors.otherAccount' : 'signIn.errors.brokenLink')}
        </Notice>
      )}
      <Button
        kind="quiet"
        label={t('common.cancel')}
        onPress={() => router.dismissTo(account ? '/' : '/sign-in')}
      />
    </BrandPage>
  );
}
