import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/Layout';
import { SectionLabel } from '@/components/SectionLabel';
import { Sheet } from '@/components/Sheet';
import type { AtlasContent, Focus } from '@/domain/signals/atlas';
import { useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';

import { countryName } from './country-names';

export function useFocusName(): (focus: Focus) => string {
  const t = useText();
  const { locale } = useProfile();
  return (focus) =>
    focus.kind === 'country' ? countryName(focus.code, locale) : t(`atlas.list.${focus.kind}`);
}

interface FocusPickerProps {
  content: AtlasContent;
  current: Focus;
  onPick: (focus: Focus) => void;
  onClose: () => void;
}

/** Reaches every pin and every shaded country without the map, even those too small to tap. */
export function FocusPicker({ content, current, onPick, onClose }: FocusPickerProps): ReactElement {
  const t = useText();
  const nameOf = useFocusName();
  const choice = (focus: Focus, count: number): ReactElement => (
    <Chip
      key={nameOf(focus)}
      label={`${nameOf(focus)} · ${count}`}
      selected={nameOf(focus) === nameOf(current)}
      onPress={() => {
        onPick(focus);
        onClose();
      }}
    />
  );
  const countries = [...content.countries].sort(([, a], [, b]) => b - a);
  return (
    <Sheet title={t('atlas.list.filter')} onClose={onClose}>
      <ChipRow>
        {choice({ kind: 'headlines' }, content.headlines.length)}
        {choice({ kind: 'pinned' }, content.pinned.length)}
      </ChipRow>
      {countries.length > 0 && <SectionLabel>{t('atlas.list.countries')}</SectionLabel>}
      <ChipRow>
        {countries.map(([code, count]) => choice({ kind: 'country', code }, count))}
      </ChipRow>
    </Sheet>
  );
}
