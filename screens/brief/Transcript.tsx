import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import type { Brief } from '@/types/brief';

import { ConnectPrompt } from '../accounts/ConnectPrompt';
import { BriefNowButton } from './BriefNowButton';
import { switchBrief } from './open-brief';
import { SectionCard } from './SectionCard';
import { useFollowVoice } from './use-follow-voice';

export function Transcript({ brief }: { brief: Brief }): ReactElement {
  const { scroller, content, scrollProps, reveal } = useFollowVoice();
  const sought = Number(useLocalSearchParams<{ section?: string }>().section);
  return (
    <ScrollView ref={scroller} {...scrollProps}>
      <View ref={content} collapsable={false} style={styles.content}>
        {brief.sections.map((section) => (
          <SectionCard
            key={section.index}
            brief={brief}
            section={section}
            isSought={section.index === sought}
            reveal={reveal}
          />
        ))}
        <ConnectPrompt explains />
        <BriefNowButton kind="quiet" show={switchBrief} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: space.md, paddingBottom: space.sm },
});
