import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { ChipRow, Column, Row } from '@/components/Layout';
import { SectionLabel } from '@/components/SectionLabel';
import { useText } from '@/hooks/use-text';

import type { MailboxForm } from './mailbox-form';

const usualPorts = { imap: { tls: '993', starttls: '143' }, smtp: { tls: '465', starttls: '587' } };

export function ServerFields({
  form,
  name,
}: {
  form: MailboxForm;
  name: 'imap' | 'smtp';
}): ReactElement {
  const t = useText();
  const { control, getValues, setValue } = form;
  const security = useWatch({ control, name: `${name}.security` });

  function choose(chosen: typeof security): void {
    if (getValues(`${name}.port`) === usualPorts[name][security])
      setValue(`${name}.port`, usualPorts[name][chosen]);
    setValue(`${name}.security`, chosen, { shouldTouch: true });
  }

  return (
    <Column gap="sm" role="group" aria-label={t(`accounts.connect.${name}`)}>
      <SectionLabel>{t(`accounts.connect.${name}`)}</SectionLabel>
      <Row style={styles.fields}>
        <Column grow>
          <FormField
            control={control}
            name={`${name}.host`}
            label={t('accounts.connect.host')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Column>
        <View style={styles.port}>
          <FormField
            control={control}
            name={`${name}.port`}
            label={t('accounts.connect.port')}
            inputMode="numeric"
            maxLength={5}
          />
        </View>
      </Row>
      <ChipRow role="radiogroup" aria-label={t('accounts.connect.security')}>
        {(['tls', 'starttls'] as const).map((option) => (
          <Chip
            key={option}
            label={option.toUpperCase()}
            selected={option === security}
            onPress={() => choose(option)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  port: { width: 88 },
});
