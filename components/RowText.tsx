import type { ReactElement } from 'react';

import type { Tone } from '@/constants/theme';

import { Column } from './Layout';
import { Text } from './Text';

interface RowTextProps {
  title: string;
  detail?: string;
  tone?: Tone;
  titleLines?: number;
}

/** The words of a row, in the room that its icons leave. */
export function RowText({ title, detail, tone, titleLines }: RowTextProps): ReactElement {
  return (
    <Column grow>
      <Text weight="semibold" tone={tone} numberOfLines={titleLines}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text size="caption" tone="muted">
          {detail}
        </Text>
      )}
    </Column>
  );
}
