import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { limits } from '@/constants/limits';
import { useText } from '@/hooks/use-text';
import { FACTOR_CHARACTERS } from '@/types/scenario';

interface FactorFieldsProps {
  factors: string[];
  onChange: (factors: string[]) => void;
  error?: string;
}

export function FactorFields({ factors, onChange, error }: FactorFieldsProps): ReactElement {
  const t = useText();
  const hasRoom = factors.length < limits.scenarioFactors;
  const add = (): void => onChange([...factors, '']);

  return (
    <Column gap="sm">
      <SectionLabel>{t('scenarios.form.factors')}</SectionLabel>
      <Text size="caption" tone="muted">
        {t('scenarios.form.factorsHint')}
      </Text>
      {factors.map((factor, index) => (
        <TextField
          key={index}
          label={t('scenarios.form.factor', { number: index + 1 })}
          placeholder={index === 0 ? t('scenarios.form.factorExample') : undefined}
          autoFocus={index > 0}
          maxLength={FACTOR_CHARACTERS}
          value={factor}
          error={index === 0 ? error : undefined}
          onChangeText={(text) => onChange(factors.map((old, at) => (at === index ? text : old)))}
          onSubmitEditing={hasRoom && factor && index === factors.length - 1 ? add : undefined}
          trailing={
            factors.length > 1 && (
              <IconButton
                kind="bare"
                icon="x"
                tone="muted"
                label={t('scenarios.form.removeFactor', { number: index + 1 })}
                onPress={() => onChange(factors.filter((_, at) => at !== index))}
              />
            )
          }
        />
      ))}
      {hasRoom && (
        <Button kind="quiet" icon="plus" label={t('scenarios.form.addFactor')} onPress={add} />
      )}
    </Column>
  );
}
