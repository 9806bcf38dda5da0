import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChoiceChips } from '@/components/ChoiceChips';
import { urlField } from '@/components/field-kinds';
import { FormField } from '@/components/FormField';
import { Column, Row } from '@/components/Layout';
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
            {...urlField}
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
      <ChoiceChips
        label={t('accounts.connect.security')}
        options={[
          { value: 'tls', label: 'TLS' },
          { value: 'starttls', label: 'STARTTLS' },
        ]}
        value={security}
        onChange={choose}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  port: { width: 88 },
});
