import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { LinkRow, RowGroup } from '@/components/ListRows';
import { useText } from '@/hooks/use-text';
import { sourceHref } from '@/lib/links';
import { openRecord } from '@/lib/navigation';
import type { SourceRef } from '@/types/common';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

export interface RecordLink {
  source: SourceRef;
  icon: IconName;
  title: string;
  detail: string;
}

/** A group of rows that each open a record. It draws nothing while there are none. */
export function RecordLinks({
  label,
  links,
}: {
  label: string;
  links: RecordLink[];
}): ReactElement | null {
  const t = useText();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (links.length === 0) return null;
  return (
    <RowGroup label={label}>
      {links.slice(0, shown).map(({ source, icon, title, detail }) => (
        <LinkRow
          key={sourceHref(source)}
          icon={icon}
          title={title}
          detail={detail}
          onPress={() => openRecord(source)}
        />
      ))}
      {links.length > shown && (
        <Button
          kind="quiet"
          label={t('arbiter.showMore')}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </RowGroup>
  );
}
