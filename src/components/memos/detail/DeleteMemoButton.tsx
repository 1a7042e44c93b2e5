import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemoScope } from '@domain/memos/memo-input';
import type { MemoOccurrence } from '@domain/memos/memo-occurrences';
import { isSeries } from '@domain/memos/memo-series';
import { useMemoActions } from '@src/hooks/memos/useMemoActions';
import { useAppNavigation } from '@src/navigation/routes';
import { Button } from '@src/ui';

import { ScopeSheet } from '../ScopeSheet';

interface Props {
  occurrence: MemoOccurrence;
}

/** Deletes the memo, or the chosen part of its series, and leaves the screen with Undo on offer. */
export function DeleteMemoButton({ occurrence }: Props) {
  const { t } = useTranslation('memos');
  const navigation = useAppNavigation();
  const { deleteWithUndo } = useMemoActions();
  const [isScopeSheetVisible, setIsScopeSheetVisible] = useState(false);

  function deleteMemo(scope: MemoScope) {
    navigation.goBack();
    void deleteWithUndo(occurrence, scope);
  }

  return (
    <>
      <Button
        variant="dangerPlain"
        icon="trash-outline"
        label={t('detail.delete')}
        onPress={() =>
          isSeries(occurrence.memo) ? setIsScopeSheetVisible(true) : deleteMemo('all')
        }
      />
      <ScopeSheet
        isVisible={isScopeSheetVisible}
        purpose="delete"
        onClose={(scope) => {
          setIsScopeSheetVisible(false);
          if (scope) deleteMemo(scope);
        }}
      />
    </>
  );
}
