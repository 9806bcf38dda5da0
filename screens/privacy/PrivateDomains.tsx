import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { urlField } from '@/components/field-kinds';
import { FormField } from '@/components/FormField';
import { IconButton } from '@/components/IconButton';
import { ChipRow } from '@/components/Layout';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useProfile, useUpdateProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';

/** People paste a mail address or a site as often as they type the bare domain. */
const schema = z.object({
  domain: z
    .string()
    .trim()
    .toLowerCase()
    .transform((text) => text.replace(/^(.*@|https?:\/\/)?(www\.)?|\/.*$/g, ''))
    .pipe(z.string().regex(z.regexes.domain, 'privacy.domains.invalid')),
});

export function PrivateDomains(): ReactElement {
  const t = useText();
  const { privateDomains } = useProfile();
  const update = useUpdateProfile();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { domain: '' },
  });
  const without = (domain: string): string[] => privateDomains.filter((other) => other !== domain);
  const add = (): void =>
    void handleSubmit(({ domain }) => {
      update({ privateDomains: [...without(domain), domain] });
      reset();
    })();

  return (
    <Card highlighted>
      <SectionLabel>{t('privacy.domains.title')}</SectionLabel>
      <Text tone="muted">{t('privacy.domains.text')}</Text>
      <FormField
        control={control}
        name="domain"
        label={t('privacy.domains.label')}
        placeholder="example.org"
        {...urlField}
        onSubmitEditing={add}
        trailing={<IconButton kind="bare" icon="plus" label={t('common.add')} onPress={add} />}
      />
      <ChipRow>
        {privateDomains.map((domain) => (
          <Chip
            key={domain}
            icon="x"
            label={domain}
            spokenLabel={t('privacy.domains.remove', { domain })}
            onPress={() => update({ privateDomains: without(domain) })}
          />
        ))}
      </ChipRow>
    </Card>
  );
}
