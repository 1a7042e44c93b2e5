import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isPlausibleBirthYear, needsBirthdayQuestion } from '@domain/accounts';
import { QuestionScreen } from '@src/components/auth/QuestionScreen';
import { SignUpError } from '@src/components/auth/SignUpError';
import { useCreateSession } from '@src/hooks/auth/useCreateSession';
import { getErrorCodeMessage } from '@src/lib/api/errorMessage';
import type { AuthScreenProps } from '@src/navigation/authRoutes';
import { Button, DigitInput, showConfirmDialog } from '@src/ui';

const YEAR_LENGTH = 4;

/** The age question. It is neutral: no preset year, and no hint of the limit. */
export function BirthYearScreen({ navigation, route }: AuthScreenProps<'BirthYear'>) {
  const { t } = useTranslation(['auth', 'common']);
  const [yearText, setYearText] = useState('');
  const createSession = useCreateSession();
  const birthYear = Number(yearText);
  const currentYear = new Date().getFullYear();
  const isComplete = yearText.length === YEAR_LENGTH;
  const isPlausible = isPlausibleBirthYear(birthYear, currentYear);

  async function confirmYear() {
    const isConfirmed = await showConfirmDialog({
      title: t('birthYear.confirmTitle', { year: yearText }),
      message: t('birthYear.confirmMessage'),
      confirmLabel: t('birthYear.confirm'),
      cancelLabel: t('birthYear.change'),
    });
    if (!isConfirmed) return;
    const draft = { ...route.params, birthYear };
    // Replacing this screen keeps the extra question from serving as a hint to try another year.
    if (needsBirthdayQuestion(birthYear, currentYear))
      navigation.replace('BirthdayQuestion', draft);
    else createSession.mutate(draft);
  }

  return (
    <QuestionScreen
      stepNumber={2}
      title={t('birthYear.title')}
      message={t('birthYear.message')}
      footer={
        <Button
          label={t('common:actions.continue')}
          isDisabled={!isComplete || !isPlausible}
          isLoading={createSession.isPending}
          onPress={confirmYear}
        />
      }
    >
      <DigitInput
        label={t('birthYear.label')}
        length={YEAR_LENGTH}
        value={yearText}
        onChangeText={setYearText}
        error={isComplete && !isPlausible ? getErrorCodeMessage('INVALID_BIRTH_YEAR') : null}
        autoFocus
        autoComplete="off"
      />
      <SignUpError error={createSession.error} draft={route.params} />
    </QuestionScreen>
  );
}
