import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { DictationButton, DictationHint } from '@/components/DictationButton';
import { IconButton } from '@/components/IconButton';
import { ChipRow } from '@/components/Layout';
import { ErrorNotice, Notice } from '@/components/Notice';
import { GrowingInput } from '@/components/TextField';
import { limits } from '@/constants/limits';
import { colors, radius, size, space, typeScale } from '@/constants/theme';
import { useOnline } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { confirmByTouch } from '@/lib/haptics';
import type { Pillar } from '@/types/chat-message';

import { pickFile, pickPhoto, type Attachment } from './attachments';
import { useUnsentText } from './use-unsent-text';

interface ComposerProps {
  pillar: Pillar;
  isWriting: boolean;
  onSend: (text: string, attachment: Attachment | null) => Promise<void>;
  onStop: () => void;
}

export function Composer({ pillar, isWriting, onSend, onStop }: ComposerProps): ReactElement {
  const t = useText();
  const online = useOnline();
  const { text, setText, append, handOver } = useUnsentText(pillar);
  const [attachment, setAttachment] = useState<Attachment | null>(null);
  const [isChoosing, setChoosing] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const question = text.trim();
  const excess = question.length - limits.chatCharacters;
  const takesFiles = pillar !== 'concierge';
  const prompt = t('chat.ask', { name: t(`chat.${pillar}.name`) });

  function send(): void {
    confirmByTouch();
    setAttachment(null);
    setError(null);
    handOver(onSend(question, attachment)).catch((failure: unknown) => {
      setAttachment((pickedSince) => pickedSince ?? attachment);
      setError(failure);
    });
  }

  function attach(pick: () => Promise<Attachment | null>): void {
    setChoosing(false);
    setError(null);
    pick().then((picked) => picked && setAttachment(picked), setError);
  }

  return (
    <>
      <ErrorNotice error={error} />
      {excess > 0 && <Notice tone="danger">{t('chat.tooLong', { count: excess })}</Notice>}
      {isChoosing && (
        <ChipRow>
          <Chip
            emphasis
            icon="file-text"
            label={t('chat.attachment.file')}
            onPress={() => attach(pickFile)}
          />
          <Chip
            emphasis
            icon="image"
            label={t('chat.attachment.photo')}
            onPress={() => attach(pickPhoto)}
          />
        </ChipRow>
      )}
      {attachment && (
        <ChipRow>
          <Chip
            emphasis
            icon="x"
            label={attachment.name}
            spokenLabel={t('chat.attachment.remove', { name: attachment.name })}
            onPress={() => {
              setAttachment(null);
              setError(null);
            }}
          />
        </ChipRow>
      )}
      {!text && <DictationHint />}
      <View style={[styles.pill, !takesFiles && styles.indented]}>
        {takesFiles && (
          <IconButton
            kind="bare"
            icon="paperclip"
            tone={isChoosing ? 'gold' : 'muted'}
            label={t('chat.attachment.attach')}
            onPress={() => setChoosing(!isChoosing)}
          />
        )}
        <GrowingInput
          label={prompt}
          placeholder={prompt}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <DictationButton onText={append} />
        {isWriting ? (
          <IconButton kind="primary" icon="square" label={t('chat.stop')} onPress={onStop} />
        ) : (
          <IconButton
            kind="primary"
            icon="arrow-up"
            label={t('chat.send')}
            disabled={!online || excess > 0 || !(question || attachment)}
            onPress={send}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: {
    ...typeScale.body,
    flex: 1,
    maxHeight: size.touch + 5 * typeScale.body.lineHeight,
    paddingHorizontal: 0,
    paddingVertical: (size.touch - typeScale.body.lineHeight) / 2,
  },
  indented: { paddingLeft: space.md },
});
