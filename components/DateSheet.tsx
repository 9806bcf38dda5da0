import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/constants/theme';
import { endOfMonth, weekdayOf } from '@/domain/due-dates/calendar';
import { formatterFor, languageTags } from '@/domain/format';
import { chunk } from '@/domain/lists';
import { addLocalDays } from '@/domain/local-time';
import { useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Dates are YYYY-MM-DD. */
interface DateSheetProps {
  title: string;
  today: string;
  value: string | null;
  onPick: (date: string) => void;
  onClose: () => void;
}

/** Always six weeks, so that the arrows stay under the thumb from month to month. */
function weeksOf(month: string): string[][] {
  const monday = addLocalDays(`${month}-01`, -weekdayOf(`${month}-01`));
  return chunk(
    Array.from({ length: 42 }, (_, index) => addLocalDays(monday, index)),
    7,
  );
}

export function DateSheet({ title, today, value, onPick, onClose }: DateSheetProps): ReactElement {
  const t = useText();
  const { locale } = useProfile();
  const format = formatterFor(locale, 'UTC');
  const monthFormat = useMemo(
    () =>
      new Intl.DateTimeFormat(languageTags[locale], {
        month: 'long',
        year: 'numeric',
        timeZone: 'UTC',
      }),
    [locale],
  );
  const [month, setMonth] = useState((value ?? today).slice(0, 7));
  const turn = (months: number): void => setMonth(endOfMonth(`${month}-01`, months).slice(0, 7));
  const weeks = weeksOf(month);

  return (
    <Sheet title={title} onClose={onClose}>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('keeper.date.previousMonth')}
          onPress={() => turn(-1)}
        />
        <Text centered aria-live="polite" size="reading" weight="semibold" style={styles.cell}>
          {monthFormat.format(Date.parse(`${month}-01`))}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('keeper.date.nextMonth')}
          onPress={() => turn(1)}
        />
      </Row>
      <View style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map((date) => (
            <Text key={date} centered size="caption" tone="muted" style={styles.cell}>
              {format.weekday(Date.parse(date)).slice(0, 2)}
            </Text>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map((date) => (
              <Touchable
                key={date}
                role="radio"
                aria-checked={date === value}
                label={format.longDate(Date.parse(date))}
                onPress={() => onPick(date)}
                style={[
                  styles.cell,
                  styles.day,
                  date === today && styles.today,
                  date === value && styles.chosen,
                ]}
              >
                <Text
                  centered
                  maxFontSizeMultiplier={1.4}
                  tone={date === value ? 'onGold' : date.startsWith(month) ? 'text' : 'muted'}
                >
                  {Number(date.slice(8))}
                </Text>
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Seven full-sized targets need nearly all of a small phone's width.
  grid: { marginHorizontal: -18 },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
  day: { justifyContent: 'center', borderRadius: radius.pill },
  today: { backgroundColor: colors.goldEdge },
  chosen: { backgroundColor: colors.gold },
});
