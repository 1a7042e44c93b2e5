import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MemoOccurrence } from '@domain/memos/memo-occurrences';
import { findConfirmationRefusal } from '@domain/memos/occurrence-actions';
import { useSession } from '@src/hooks/auth/useSession';
import { useMemoActions } from '@src/hooks/memos/useMemoActions';
import { Button, showConfirmDialog, Text } from '@src/ui';

interface Props {
  occurrence: MemoOccurrence;
}

/** The actions that the viewer can take in the occurrence's present status. */
export function OccurrenceButtons({ occurrence }: Props) {
  const { t } = useTranslation('memos');
  const { userId } = useSession();
  const { applyAction } = useMemoActions();
  const { memo, status, state } = occurrence;
  const refusal = findConfirmationRefusal(memo, state, userId);
  const secondaryAction = status === 'open' ? 'skip' : 'reopen';
  const confirmAction = status === 'done' && refusal === null ? 'confirm' : null;
  const primaryAction = status === 'open' ? 'complete' : confirmAction;

  /** Reopening cannot be undone where it clears another member's name. */
  async function applySecondaryAction() {
    const clearsOtherName = [state?.doneBy, state?.confirmedBy].some((id) => id && id !== userId);
    const isAccepted =
      !clearsOtherName ||
      (await showConfirmDialog({
        title: t('detail.reopenTitle'),
        message: t('detail.reopenMessage'),
        confirmLabel: t('detail.reopen'),
      }));
    if (isAccepted) await applyAction(occurrence, secondaryAction);
  }

  return (
    <>
      {status === 'done' && refusal === 'SELF_CONFIRMATION' && (
        <Text variant="secondary" tone="muted" className="text-center">
          {t('detail.awaitingConfirmation')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="secondary"
          label={t(`detail.${secondaryAction}`)}
          onPress={() => void applySecondaryAction()}
          className="grow"
        />
        {primaryAction && (
          <Button
            icon={primaryAction === 'confirm' ? 'checkmark-done' : 'checkmark'}
            label={t(`detail.${primaryAction}`)}
            onPress={() => void applyAction(occurrence, primaryAction)}
            className="grow-[3]"
          />
        )}
      </View>
    </>
  );
}
