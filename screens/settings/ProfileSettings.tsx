import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { ChoiceRow, RowGroup } from '@/components/ListRows';
import { Sheet } from '@/components/Sheet';
import { SheetRow } from '@/components/SheetRow';
import { TextField } from '@/components/TextField';
import { TimeSheet } from '@/components/TimeSheet';
import { localeCodes, ownLanguageNames } from '@/constants/locales';
import { useProfile, useUpdateProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';
import { userSchema } from '@/types/user';

interface SettingProps<Field> {
  field: Field;
  icon: IconName;
}

/** Saves as the user types, so closing the sheet in any way loses nothing. */
export function TextSetting({ field, icon }: SettingProps<'name' | 'signature'>): ReactElement {
  const t = useText();
  const value = useProfile()[field];
  const update = useUpdateProfile();
  const title = t(`settings.${field}`);
  return (
    <SheetRow
      icon={icon}
      title={title}
      detail={value.trim().split('\n')[0] || t('settings.notSet')}
    >
      {(close) => (
        <Sheet title={title} onClose={close}>
          <TextField
            autoFocus
            label={title}
            hint={t(`settings.${field}Hint`)}
            value={value}
            multiline={field === 'signature'}
            maxLength={userSchema.shape[field].unwrap().maxLength ?? undefined}
            onChangeText={(text) => update({ [field]: text })}
          />
          <Button label={t('common.done')} onPress={close} />
        </Sheet>
      )}
    </SheetRow>
  );
}

export function BriefTimeSetting({
  field,
  icon,
}: SettingProps<'morningTime' | 'eveningTime'>): ReactElement {
  const t = useText();
  const time = useProfile()[field];
  const update = useUpdateProfile();
  const title = t(`settings.${field}`);
  return (
    <SheetRow icon={icon} title={title} detail={time}>
      {(close) => (
        <TimeSheet
          title={title}
          hint={t('settings.timeHint')}
          value={time}
          onPick={(picked) => update({ [field]: picked })}
          onClose={close}
        />
      )}
    </SheetRow>
  );
}

export function LanguageSetting(): ReactElement {
  const t = useText();
  const { locale } = useProfile();
  const update = useUpdateProfile();
  return (
    <SheetRow icon="globe" title={t('settings.language')} detail={ownLanguageNames[locale]}>
      {(close) => (
        <Sheet title={t('settings.language')} onClose={close}>
          <RowGroup>
            {localeCodes.map((code) => (
              <ChoiceRow
                key={code}
                title={ownLanguageNames[code]}
                checked={code === locale}
                onChange={() => {
                  update({ locale: code });
                  close();
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </SheetRow>
  );
}
