import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { customTermSchema, MAX_CUSTOM_TERM_LENGTH } from '@domain/tree/person';
import { useTreeActions } from '@src/hooks/tree/useTreeActions';
import { getTextIssueMessage } from '@src/i18n';
import { getErrorMessage } from '@src/lib/api/errorMessage';
import type { Relative } from '@src/models/tree/familyDirectory';
import { Button, Sheet, TextField } from '@src/ui';

interface Props {
  isVisible: boolean;
  person: Relative;
  onClose: () => void;
}

/** Sets the viewer's own, private term for a person. */
export function CustomTermSheet({ isVisible, person, onClose }: Props) {
  const { t } = useTranslation(['tree', 'common']);
  const { setCustomTerm } = useTreeActions();
  const [text, setText] = useState(person.term === person.computedTerm ? '' : person.term);
  const [error, setError] = useState<string>();

  function saveTerm() {
    const result = customTermSchema.safeParse(text);
    if (result.success) {
      setCustomTerm(person, result.data).then(onClose, (reason: unknown) =>
        setError(getErrorMessage(reason)),
      );
      return;
    }
    setError(getTextIssueMessage(result.error.issues[0]?.message, MAX_CUSTOM_TERM_LENGTH));
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={person.name}
      footer={<Button label={t('common:actions.save')} onPress={saveTerm} />}
      onClose={onClose}
    >
      <TextField
        label={t('profile.customTerm')}
        placeholder={person.computedTerm}
        hint={t('profile.customTermHint', { term: person.computedTerm })}
        returnKeyType="done"
        value={text}
        error={error}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={saveTerm}
      />
    </Sheet>
  );
}
