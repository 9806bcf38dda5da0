import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, typeScale, weights } from '@/constants/theme';
import { parseClockTime, shiftClockTime } from '@/domain/clock-time';
import { useText } from '@/hooks/use-text';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Input } from './TextField';

const STEP_MINUTES = 15;

interface TimeSheetProps {
  title: string;
  hint?: string;
  /** HH:MM */
  value: string;
  /** The sheet calls `onClose` right after. */
  onPick: (time: string) => void;
  onClose: () => void;
}

export function TimeSheet({ title, hint, value, onPick, onClose }: TimeSheetProps): ReactElement {
  const t = useText();
  const [typed, setTyped] = useState(value);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const time = parseClockTime(typed);
  const step = (minutes: number): void => setTyped(shiftClockTime(time ?? value, minutes));

  function submit(): void {
    if (!time) return setWasSubmitted(true);
    onPick(time);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Row gap="md">
        <IconButton
          icon="minus"
          label={t('common.time.earlier', { minutes: STEP_MINUTES })}
          onPress={() => step(-STEP_MINUTES)}
        />
        <Input
          label={t('common.time.label')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
          selectTextOnFocus
          keyboardType="numbers-and-punctuation"
          maxLength={10}
          maxFontSizeMultiplier={1.2}
          style={styles.time}
        />
        <IconButton
          icon="plus"
          label={t('common.time.later', { minutes: STEP_MINUTES })}
          onPress={() => step(STEP_MINUTES)}
        />
      </Row>
      {wasSubmitted && !time && <Notice tone="danger">{t('common.time.invalid')}</Notice>}
      {hint !== undefined && (
        <Text centered size="caption" tone="muted">
          {hint}
        </Text>
      )}
      <Button label={t('common.save')} onPress={submit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  time: {
    flex: 1,
    height: 80,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    color: colors.gold,
    fontSize: typeScale.display.fontSize,
    fontWeight: weights.bold,
    textAlign: 'center',
  },
});
