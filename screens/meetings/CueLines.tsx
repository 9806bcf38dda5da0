import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Divider, Row } from '@/components/Layout';
import { SectionLabel } from '@/components/SectionLabel';
import { sourceIcons } from '@/components/source-icons';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { isOpen } from '@/domain/commitments';
import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { useTable } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { openRecord } from '@/lib/navigation';
import { cueSections, type CueLine } from '@/types/cue-card';

import { sourceName } from './source-name';

function Line({ line: { section, text, source, at } }: { line: CueLine }): ReactElement {
  const t = useText();
  const now = useNow();
  const format = useFormat();
  const isDue = source.collection === 'commitments' && at !== null;
  const isLate = isDue && at < now;
  const date = at !== null && format.shortDate(at, now);
  const when =
    isDue && date ? t(isLate ? 'meetings.card.wasDue' : 'meetings.card.due', { date }) : date;
  const origin = [sourceName(source, t), when].filter(Boolean).join(' · ');
  const tone = isLate ? 'danger' : 'muted';
  return (
    <Touchable
      role="link"
      label={`${text}, ${origin}`}
      onPress={() => openRecord(source)}
      style={styles.line}
    >
      <Text size={section === 'points' ? 'reading' : 'body'}>{text}</Text>
      <Row>
        <Icon name={sourceIcons[source.collection]} size={13} tone={tone} />
        <Text size="caption" tone={tone} style={styles.origin}>
          {origin}
        </Text>
        <Icon name="chevron-right" size={13} tone={tone} />
      </Row>
    </Touchable>
  );
}

/** Leaves out what the user has settled or struck since the card was made, also offline. */
function useCurrentLines(lines: CueLine[]): CueLine[] {
  const citing = (collection: string): CueLine[] =>
    lines.filter(({ source }) => source.collection === collection);
  const struck = useTable('facts', ({ byId }) =>
    citing('facts').filter(({ source }) => byId.get(source.id)?.markedWrong ?? true),
  );
  const settled = useTable('commitments', ({ byId }) =>
    citing('commitments').filter(
      ({ source }) => !isOpen(byId.get(source.id) ?? { status: 'cancelled' }),
    ),
  );
  return lines.filter((line) => !struck.includes(line) && !settled.includes(line));
}

export function CueLines({ lines }: { lines: CueLine[] }): ReactElement[] {
  const t = useText();
  const current = useCurrentLines(lines);
  return cueSections.flatMap((section) => {
    const own = current.filter((line) => line.section === section);
    if (own.length === 0) return [];
    return [
      <Divider key={`above ${section}`} />,
      <SectionLabel key={section}>{t(`meetings.card.sections.${section}`)}</SectionLabel>,
      ...own.map((line, index) => <Line key={`${section} ${index}`} line={line} />),
    ];
  });
}

const styles = StyleSheet.create({ line: { gap: 2 }, origin: { flexShrink: 1 } });
