import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { TouchableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { TouchableProps } from '@/components/Touchable';
import type { Tone } from '@/constants/theme';
import { useText } from '@/hooks/use-text';

export interface Detail {
  text: string;
  tone?: Tone;
}

export function Details({ details }: { details: Detail[] }): ReactElement {
  return (
    <Text size="caption" tone="muted">
      {details.map(({ text, tone }, index) => (
        <Fragment key={index}>
          {index > 0 && ' · '}
          {tone ? (
            <Text size="caption" tone={tone}>
              {text}
            </Text>
          ) : (
            text
          )}
        </Fragment>
      ))}
    </Text>
  );
}

interface PersonRowProps extends Omit<TouchableProps, 'label'> {
  title: string;
  name: string;
  details: Detail[];
  isUnsent: boolean;
}

/** The look that commitments and drafts share in Keeper's list. */
export function PersonRow({
  title,
  name,
  details,
  isUnsent,
  ...rest
}: PersonRowProps): ReactElement {
  const t = useText();
  const named = name ? [{ text: name }, ...details] : details;
  const spoken = [
    title,
    ...named.map(({ text }) => text),
    ...(isUnsent ? [t('common.notSynced')] : []),
  ];
  return (
    <TouchableCard label={spoken.join(', ')} style={styles.row} {...rest}>
      <Avatar name={name} />
      <Column grow>
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Details details={named} />
      </Column>
      {isUnsent && <Icon name="upload-cloud" size={16} tone="muted" />}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 12 } });
