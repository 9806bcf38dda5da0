import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/theme';
import { groupBy } from '@/domain/lists';
import { useRecord } from '@/hooks/use-records';
import { openRecord } from '@/lib/navigation';
import { openLink } from '@/lib/open-link';
import type { Headline } from '@/types/scenario';

export function Headlines({
  label,
  headlines,
}: {
  label: string;
  headlines: Headline[];
}): ReactElement {
  return (
    <Column gap="xs">
      <SectionLabel>{label}</SectionLabel>
      {[...groupBy(headlines, ({ storyId }) => storyId)].map(([storyId, [headline]]) => (
        <HeadlineRow key={storyId} {...headline} />
      ))}
    </Column>
  );
}

/** Opens the signal while it lasts, and the publisher's page once it has been pruned. */
function HeadlineRow({ signalId, title, link }: Headline): ReactElement {
  const isKept = useRecord('signals', signalId) !== undefined;
  if (!isKept && !link) return <Text tone="muted">{title}</Text>;

  function open(): void {
    if (isKept) openRecord({ collection: 'signals', id: signalId });
    else if (link) void openLink(link);
  }

  return (
    <Touchable role="link" label={title} onPress={open} style={styles.row}>
      <Column grow>
        <Text numberOfLines={3}>{title}</Text>
      </Column>
      <Icon name={isKept ? 'chevron-right' : 'external-link'} size={18} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
