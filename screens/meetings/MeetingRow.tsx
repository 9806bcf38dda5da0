import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ChipRow, Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { wantsDebrief } from '@/domain/meetings';
import { useNow } from '@/hooks/use-now';
import { useRecordLayer } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { openRecord } from '@/lib/navigation';
import type { Meeting } from '@/types/meeting';

import { useMeetingWords } from './use-meeting-words';

interface MeetingRowProps {
  meeting: Meeting;
  /** For a list that is not grouped by day. */
  showsDay?: boolean;
}

export const MeetingRow = memo(function MeetingRow({
  meeting,
  showsDay,
}: MeetingRowProps): ReactElement {
  const t = useText();
  const now = useNow();
  const records = useRecordLayer();
  const { title, day, hours, names } = useMeetingWords(meeting);
  const isUnderWay = !meeting.allDayDate && meeting.startAt <= now && now < meeting.endAt;
  const when = [showsDay && day, hours, meeting.debriefId && t('meetings.debriefed')]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card highlighted={isUnderWay}>
      <Touchable
        label={`${title}, ${when}`}
        onPress={() => openRecord({ collection: 'meetings', id: meeting.id })}
      >
        <Row style={styles.summary}>
          <IconTile icon={names ? 'users' : 'calendar'} />
          <Column grow>
            <Text weight="semibold" numberOfLines={2}>
              {title}
            </Text>
            <Text size="caption" tone={meeting.endAt > now ? 'gold' : 'muted'}>
              {when}
            </Text>
            {Boolean(names || meeting.location) && (
              <Text size="caption" tone="muted" numberOfLines={1}>
                {names || meeting.location}
              </Text>
            )}
          </Column>
          <Icon name="chevron-right" tone="muted" />
        </Row>
      </Touchable>
      {wantsDebrief(meeting, now) && (
        <ChipRow>
          <Chip
            emphasis
            icon="mic"
            label={t('meetings.debrief')}
            spokenLabel={`${t('meetings.debrief')}, ${title}`}
            onPress={() => router.push(`/debrief/new?meetingId=${meeting.id}`)}
          />
          <Chip
            label={t('meetings.skip')}
            spokenLabel={`${t('meetings.skip')}, ${title}`}
            onPress={() => records.update('meetings', meeting.id, { debriefSkipped: true })}
          />
        </ChipRow>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ summary: { flexGrow: 1, gap: 12 } });
