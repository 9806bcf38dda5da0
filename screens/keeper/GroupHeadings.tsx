import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/theme';
import { useText } from '@/hooks/use-text';

import type { Group } from './items';

export function GroupLabel({ group }: { group: Group }): ReactElement {
  const t = useText();
  return <SectionLabel style={styles.label}>{t(`keeper.groups.${group}`)}</SectionLabel>;
}

interface GroupFoldProps {
  group: Group;
  count: number;
  isUnfolded: boolean;
  onToggle: (group: Group) => void;
}

export function GroupFold({ group, count, isUnfolded, onToggle }: GroupFoldProps): ReactElement {
  const t = useText();
  const label = `${t(`keeper.groups.${group}`)} · ${count}`;
  return (
    <Touchable
      label={label}
      aria-expanded={isUnfolded}
      onPress={() => onToggle(group)}
      style={styles.fold}
    >
      <Text size="caption" tone="muted" weight="semibold" style={styles.foldLabel}>
        {label}
      </Text>
      <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} tone="muted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: space.sm },
  fold: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  foldLabel: { flexShrink: 1 },
});
