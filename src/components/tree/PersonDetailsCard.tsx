import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBirthdayText } from '@src/hooks/tree/useBirthdayText';
import type { PersonFormValues } from '@src/hooks/tree/usePersonForm';
import { CardGroup, ListRow, SwitchRow } from '@src/ui';

import { BirthdaySheet } from './BirthdaySheet';
import { ChipQuestion } from './ChipQuestion';

const GENDER_OPTIONS = ['f', 'm', 'unknown'] as const;

interface Props {
  control: Control<PersonFormValues>;
  /** False where the relationship already gives the gender. */
  hasGender: boolean;
  /** False for the user's own profile. */
  hasDeceased: boolean;
}

/** The gender, birthday and deceased fields of a person's form. */
export function PersonDetailsCard({ control, hasGender, hasDeceased }: Props) {
  const { t } = useTranslation('tree');
  const { formatBirthday } = useBirthdayText();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const gender = useController({ control, name: 'gender' }).field;
  const birthday = useController({ control, name: 'birthday' }).field;
  const isDeceased = useController({ control, name: 'isDeceased' }).field;

  return (
    <>
      <CardGroup>
        {hasGender && (
          <View className="px-3.5 pb-2.5 pt-3.5">
            <ChipQuestion
              title={t('editor.gender')}
              options={GENDER_OPTIONS.map((value) => ({
                value,
                label: t(`editor.genders.${value}`),
              }))}
              value={gender.value}
              onSelect={gender.onChange}
            />
          </View>
        )}
        <ListRow
          icon="gift-outline"
          title={t('birthday.label')}
          value={birthday.value ? formatBirthday(birthday.value) : t('birthday.notSet')}
          onPress={() => setIsSheetVisible(true)}
        />
        {hasDeceased && (
          <SwitchRow
            icon="flower-outline"
            title={t('editor.deceased')}
            subtitle={isDeceased.value ? t('editor.deceasedHint') : undefined}
            value={isDeceased.value}
            onValueChange={isDeceased.onChange}
          />
        )}
      </CardGroup>
      <BirthdaySheet
        isVisible={isSheetVisible}
        value={birthday.value}
        onChange={birthday.onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
