import type { ReactElement } from 'react';

import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { Meeting } from '@/types/meeting';

import { useMeetingWords } from './use-meeting-words';

/** A meeting's title and time, followed by its place or its people. */
export function MeetingHeading({
  meeting,
  detail,
}: {
  meeting: Meeting;
  detail: 'place' | 'people';
}): ReactElement {
  const { title, day, hours, names } = useMeetingWords(meeting);
  return (
    <Column gap="xs">
      <Text role="heading" aria-level={2} size="title" weight="bold">
        {title}
      </Text>
      <Text selectable size="caption" tone="muted" numberOfLines={3}>
        {[day, hours, detail === 'place' ? meeting.location : names].filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}
