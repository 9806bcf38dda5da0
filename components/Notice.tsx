import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useErrorText } from '@/hooks/use-text';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  icon?: IconName;
  tone?: 'muted' | 'gold' | 'danger' | 'success';
  children: ReactNode;
}

/** A line of status, a warning or an error, which a screen reader announces. */
export function Notice({
  tone = 'muted',
  icon = tone === 'danger' ? 'alert-circle' : 'info',
  children,
}: NoticeProps): ReactElement {
  const isOutcome = tone === 'danger' || tone === 'success';
  const words = Children.toArray(children).filter((child) => typeof child === 'string');
  useAnnouncement(isOutcome ? words.join('') : undefined);
  return (
    <Row role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={styles.notice}>
      <Icon name={icon} size={16} tone={tone} />
      <Text size="caption" tone={tone} style={styles.text}>
        {children}
      </Text>
    </Row>
  );
}

/** Words a failure in place. Draws nothing while there is none. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const errorText = useErrorText();
  return error ? <Notice tone="danger">{errorText(error)}</Notice> : null;
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.raised,
  },
  text: { flex: 1 },
});
