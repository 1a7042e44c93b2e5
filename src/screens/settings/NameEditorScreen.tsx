import { useTranslation } from 'react-i18next';

import { useNameField } from '@src/hooks/auth/useNameField';
import { useRenameAccount } from '@src/hooks/settings/useRenameAccount';
import { getErrorMessage } from '@src/lib/api/errorMessage';
import type { ScreenProps } from '@src/navigation/routes';
import { Banner, EditorShell, Footnote, TextField } from '@src/ui';

/** Changes the user's display name. */
export function NameEditorScreen({ navigation, route }: ScreenProps<'NameEditor'>) {
  const { t } = useTranslation('settings');
  const { inputProps, isDirty, submitName } = useNameField(route.params.name);
  const { mutateAsync: renameAccount, isPending, error } = useRenameAccount();
  // A failure shows in the banner.
  const saveName = (name: string) => renameAccount(name).then(navigation.goBack, () => undefined);

  return (
    <EditorShell
      title={t('account.nameTitle')}
      isDirty={isDirty}
      isSaving={isPending}
      onSave={() => submitName(saveName)}
    >
      {error && <Banner variant="danger" message={getErrorMessage(error)} />}
      <TextField autoFocus label={t('account.name')} autoComplete="name" {...inputProps} />
      <Footnote>{t('account.nameHint')}</Footnote>
    </EditorShell>
  );
}
