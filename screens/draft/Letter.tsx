import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { addressField } from '@/components/field-kinds';
import { space } from '@/constants/theme';
import { isUndecided, readAddresses } from '@/domain/drafts/approval';
import { useProfile } from '@/hooks/use-profile';
import { useRecordLayer } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { showToast } from '@/lib/toast';
import { draftLimits, type Draft } from '@/types/draft';

import { HeaderField, WholeText } from './LetterFields';
import { RewriteChips } from './RewriteChips';

/** The mail itself. Each edit is stored as it is typed. */
export function Letter({ draft }: { draft: Draft }): ReactElement {
  const t = useText();
  const { email } = useProfile();
  const records = useRecordLayer();
  const [typedCc, setTypedCc] = useState('');
  const isEditable = isUndecided(draft);
  const edit = (patch: Partial<Draft>): void => records.update('drafts', draft.id, patch);
  const whileEditable = (handle: (text: string) => void): typeof handle | undefined =>
    isEditable ? handle : undefined;

  function editCc(text: string): void {
    const cc = readAddresses(text);
    if (cc.length > draftLimits.cc)
      return showToast({ message: t('drafts.errors.tooManyCc', { most: draftLimits.cc }) });
    setTypedCc(text);
    edit({ cc });
  }

  return (
    <Card style={styles.letter}>
      <HeaderField
        label={t('drafts.fields.from')}
        value={draft.fromEmail}
        note={draft.accountId ? undefined : t('drafts.fields.relayed', { address: email })}
      />
      <HeaderField
        label={t('drafts.fields.to')}
        value={draft.toEmail}
        placeholder={t('drafts.fields.toPlaceholder')}
        maxLength={254}
        onChangeText={whileEditable((text) => edit({ toEmail: readAddresses(text).join(', ') }))}
        {...addressField}
      />
      {(isEditable || draft.cc.length > 0) && (
        <HeaderField
          label={t('drafts.fields.cc')}
          value={readAddresses(typedCc).join() === draft.cc.join() ? typedCc : draft.cc.join(', ')}
          onChangeText={whileEditable(editCc)}
          {...addressField}
        />
      )}
      <HeaderField
        label={t('drafts.fields.subject')}
        value={draft.subject}
        maxLength={draftLimits.subject}
        onChangeText={whileEditable((subject) => edit({ subject }))}
      />
      <WholeText
        label={t('drafts.fields.body')}
        value={draft.body}
        maxLength={draftLimits.body}
        onChangeText={whileEditable((body) => edit({ body }))}
      />
      {isEditable && <RewriteChips draft={draft} />}
    </Card>
  );
}

const styles = StyleSheet.create({ letter: { gap: 0, paddingVertical: space.sm } });
