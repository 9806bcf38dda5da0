import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ChipRow, Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/theme';
import { DAY } from '@/constants/time';
import { latestBrief, statusOf } from '@/domain/briefs/status';
import { localDateOf } from '@/domain/local-time';
import { useIsShortPhone } from '@/hooks/use-is-short-phone';
import { useNow } from '@/hooks/use-now';
import { useFormat, useProfile } from '@/hooks/use-profile';
import { useIsReady, useTable } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { isSpoken } from '@/lib/briefs/save-audio';
import type { Brief } from '@/types/brief';

import { ConnectPrompt } from '../accounts/ConnectPrompt';
import { useBriefSummary, useFirstBriefText } from './brief-text';
import { openBrief } from './open-brief';
import { PlayButton } from './PlayButton';
import { useBriefRequest } from './use-brief-request';

const ICON_SIDE = 48;
/** Whoever links nothing in their first days means to do without, and gets the room back. */
const NEWCOMER_FOR = 3 * DAY;

export function BriefCard(): ReactElement {
  const brief = useTable('briefs', ({ all }) => latestBrief(all));
  const isReady = useIsReady('briefs');
  const isNewcomer = useNow() - useProfile().createdAt < NEWCOMER_FOR;
  const hasRoom = !useIsShortPhone();
  return (
    <Column gap="sm">
      <Card highlighted style={styles.card}>
        {brief ? <LatestBrief brief={brief} /> : isReady && <FirstBrief />}
      </Card>
      {brief && isNewcomer && hasRoom && <ConnectPrompt />}
    </Column>
  );
}

function FirstBrief(): ReactElement {
  const t = useText();
  const { briefNow, isBusy, isDisabled } = useBriefRequest(openBrief);
  return (
    <>
      <IconTile icon="sunrise" side={ICON_SIDE} />
      <Column grow>
        <Text weight="semibold">{useFirstBriefText()}</Text>
        <ChipRow>
          <Chip
            emphasis
            icon="zap"
            label={t('brief.briefMeNow')}
            busy={isBusy}
            disabled={isDisabled}
            onPress={briefNow}
          />
        </ChipRow>
      </Column>
    </>
  );
}

function LatestBrief({ brief }: { brief: Brief }): ReactElement {
  const t = useText();
  const now = useNow();
  const format = useFormat();
  const { briefNow, isDisabled } = useBriefRequest(openBrief);
  const hasFailed = statusOf(brief, now) === 'failed';
  const isToday = brief.date === localDateOf(now, useProfile().timezone);
  const name = t(`brief.title.${brief.type}`);
  const title = isToday ? name : `${name} · ${format.day(brief.asOf ?? brief.createdAt, now)}`;
  const summary = useBriefSummary(brief);
  return (
    <>
      {isSpoken(brief) ? (
        <PlayButton brief={brief} diameter={ICON_SIDE} />
      ) : (
        <IconTile
          icon={hasFailed ? 'alert-circle' : 'mic'}
          tone={hasFailed ? 'danger' : 'gold'}
          side={ICON_SIDE}
        />
      )}
      <Touchable
        label={`${title}, ${summary}`}
        onPress={() => openBrief(brief.id)}
        style={styles.text}
      >
        <Text weight="semibold" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text size="caption" tone={hasFailed ? 'danger' : 'muted'} numberOfLines={2}>
          {summary}
        </Text>
      </Touchable>
      <Touchable
        label={t('brief.briefMeNow')}
        disabled={isDisabled}
        onPress={() => briefNow()}
        style={styles.again}
      >
        <Icon name="zap" size={18} />
        <Text centered size="micro" tone="gold" weight="semibold" maxFontSizeMultiplier={1.2}>
          {t('brief.briefMeNow')}
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 82,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingRight: space.sm,
  },
  text: { flex: 1, justifyContent: 'center', marginRight: -space.sm },
  again: { width: 54, alignItems: 'center', gap: 2 },
});
