import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { size, space } from '@/constants/theme';
import { useText } from '@/hooks/use-text';
import { useTextGrowth } from '@/hooks/use-text-growth';
import { goBack } from '@/lib/navigation';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** Round buttons, on the right. */
  children?: ReactNode;
}

export function TabHeader({
  title,
  overline,
  children,
}: HeaderProps & { overline: string }): ReactElement {
  return (
    <Row style={styles.header}>
      <Column grow>
        <Text size="caption" tone="muted" numberOfLines={2}>
          {overline}
        </Text>
        <Text
          role="heading"
          size="heading"
          weight="bold"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={useTextGrowth()}
        >
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const leaveIcons = { back: 'chevron-left', close: 'x', collapse: 'chevron-down' } as const;

export function PageHeader({
  title,
  leave = 'back',
  onLeave = goBack,
  children,
}: HeaderProps & { leave?: keyof typeof leaveIcons; onLeave?: () => void }): ReactElement {
  const t = useText();
  return (
    <Row style={styles.header}>
      <IconButton
        icon={leaveIcons[leave]}
        tone="text"
        label={t(leave === 'back' ? 'common.back' : 'common.close')}
        onPress={onLeave}
      />
      <Column grow>
        <Text
          centered
          role="heading"
          size="title"
          weight="bold"
          numberOfLines={2}
          maxFontSizeMultiplier={useTextGrowth()}
        >
          {title}
        </Text>
      </Column>
      <Row style={styles.actions}>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: 12 },
  actions: { minWidth: size.touch },
});
