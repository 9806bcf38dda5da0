import type { ReactElement } from 'react';

import { openRecord } from '@/lib/navigation';
import type { SourceRef } from '@/types/common';

import { Chip } from './Chip';
import { sourceIcons } from './source-icons';

/** Opens the record that a statement rests on. */
export function SourceChip({ source, label }: { source: SourceRef; label: string }): ReactElement {
  return (
    <Chip icon={sourceIcons[source.collection]} label={label} onPress={() => openRecord(source)} />
  );
}
