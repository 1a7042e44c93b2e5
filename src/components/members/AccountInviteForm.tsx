import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { accountIdSchema } from '@domain/invitations';
import { useSession } from '@src/hooks/auth/useSession';
import { useSpaceId } from '@src/hooks/spaces/useSpaceId';
import { getErrorMessage } from '@src/lib/api/errorMessage';
import type { Placement } from '@src/lib/api/generated';
import { Button, showSnackbar, TextField } from '@src/ui';

interface Props {
  placement: Placement;
  onSent: () => void;
}

/** Asks for an account ID and sends that account an invitation. */
export function AccountInviteForm({ placement, onSent }: Props) {
  const { t } = useTranslation('members');
  const { api } = useSession();
  const spaceId = useSpaceId();
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);
  const invitation = useMutation({
    mutationFn: (accountId: string) =>
      api.sendRequest('inviteAccount', { path: { spaceId }, body: { ...placement, accountId } }),
    onSuccess() {
      onSent();
      showSnackbar({ message: t('account.sent') });
    },
  });

  function submitForm() {
    const { data: accountId } = accountIdSchema.safeParse(text);
    setIsMalformed(!accountId);
    if (accountId && !invitation.isPending) invitation.mutate(accountId);
  }

  function changeText(newText: string) {
    setText(newText);
    setIsMalformed(false);
    if (invitation.isError) invitation.reset();
  }

  return (
    <>
      <TextField
        label={t('account.label')}
        hint={t('account.hint')}
        error={
          isMalformed
            ? t('account.malformed')
            : invitation.error && getErrorMessage(invitation.error)
        }
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitForm}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label={t('account.send')} isLoading={invitation.isPending} onPress={submitForm} />
    </>
  );
}
