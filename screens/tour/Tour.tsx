import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/constants/theme';
import { useServices } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { goBack } from '@/lib/navigation';

import { TourPicture, type TourTopic } from './TourPicture';

const topics: TourTopic[] = [
  'atlas',
  'brief',
  'pillars',
  'tools',
  'widgets',
  'notifications',
  'privacy',
];

export function Tour({ onDone }: { onDone: () => void }): ReactElement {
  const t = useText();
  const { Pager } = useServices();
  const [page, setPage] = useState(0);
  const isLast = page === topics.length - 1;

  const header = (
    <Row style={styles.header}>
      <Row
        accessible
        role="img"
        aria-label={t('tour.progress', { page: page + 1, pages: topics.length })}
        gap="xs"
      >
        {topics.map((topic, index) => (
          <View key={topic} style={[styles.dot, index === page && styles.currentDot]} />
        ))}
      </Row>
      <Button kind="quiet" label={t('tour.skip')} onPress={onDone} />
    </Row>
  );
  const footer = (
    <Button
      label={t(isLast ? 'tour.start' : 'tour.next')}
      onPress={isLast ? onDone : () => setPage(page + 1)}
    />
  );

  return (
    <Screen scroll={false} header={header} footer={footer}>
      <Pager page={page} onPageChange={setPage}>
        {topics.map((topic, index) => (
          <ScrollView
            key={topic}
            tabIndex={index === page ? 0 : -1}
            contentContainerStyle={styles.card}
          >
            <TourPicture topic={topic} />
            <SectionLabel centered style={styles.label}>
              {t(`tour.${topic}.label`)}
            </SectionLabel>
            <Text centered size="heading" weight="bold">
              {t(`tour.${topic}.title`)}
            </Text>
            <Text centered size="reading" tone="muted">
              {t(`tour.${topic}.text`)}
            </Text>
          </ScrollView>
        ))}
      </Pager>
    </Screen>
  );
}

export function ReplayedTour(): ReactElement {
  return <Tour onDone={goBack} />;
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', padding: space.md, paddingLeft: space.lg },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.border },
  currentDot: { width: 24, backgroundColor: colors.gold },
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
  label: { marginTop: space.lg },
});
