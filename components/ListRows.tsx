import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, type Tone } from '@/constants/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Divider } from './Layout';
import { RowText } from './RowText';
import { SectionLabel } from './SectionLabel';
import { Touchable, type TouchableProps } from './Touchable';

interface RowContent {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
}

/** Rows in one card, under a gold label. */
export function RowGroup({
  label,
  children,
}: {
  label?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm">
      {label !== undefined && <SectionLabel style={styles.groupLabel}>{label}</SectionLabel>}
      <Card style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

function BaseRow({
  title,
  detail,
  icon,
  tone,
  children,
  ...rest
}: RowContent & Omit<TouchableProps, 'label'>): ReactElement {
  return (
    <Touchable label={detail ? `${title}, ${detail}` : title} style={styles.row} {...rest}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <RowText title={title} detail={detail} tone={tone} />
      {children}
    </Touchable>
  );
}

export function LinkRow({
  onPress,
  ...content
}: RowContent & { onPress: () => void }): ReactElement {
  return (
    <BaseRow onPress={() => onPress()} {...content}>
      <Icon name="chevron-right" tone="muted" />
    </BaseRow>
  );
}

interface CheckedRowProps extends RowContent {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** The whole row is the switch, so that it is one large target with one label. */
export function SwitchRow({ checked, onChange, ...content }: CheckedRowProps): ReactElement {
  return (
    <BaseRow role="switch" aria-checked={checked} onPress={() => onChange(!checked)} {...content}>
      <View style={[styles.track, checked && styles.trackOn]}>
        <View style={[styles.thumb, checked && styles.thumbOn]} />
      </View>
    </BaseRow>
  );
}

const marks = { radio: ['circle', 'check-circle'], checkbox: ['square', 'check-square'] } as const;

export function ChoiceRow({
  role = 'radio',
  checked,
  onChange,
  ...content
}: CheckedRowProps & { role?: keyof typeof marks }): ReactElement {
  return (
    <BaseRow role={role} aria-checked={checked} onPress={() => onChange(!checked)} {...content}>
      <Icon name={marks[role][checked ? 1 : 0]} tone={checked ? 'gold' : 'muted'} size={22} />
    </BaseRow>
  );
}

const styles = StyleSheet.create({
  groupLabel: { marginTop: space.sm, paddingHorizontal: space.xs },
  group: { gap: 0, padding: 0, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: 14,
  },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.gold },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.onGold },
});
