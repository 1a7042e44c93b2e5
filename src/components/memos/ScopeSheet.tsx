import { useTranslation } from 'react-i18next';

import { MEMO_SCOPES, type MemoScope } from '@domain/memos/memo-input';
import { ActionSheet } from '@src/ui';

interface Props {
  isVisible: boolean;
  purpose: 'edit' | 'delete';
  /** Defaults to all three. */
  scopes?: readonly MemoScope[];
  onSelect: (scope: MemoScope) => void;
  onClose: () => void;
}

/** Asks which occurrences of a repeating memo an edit or a deletion applies to. */
export function ScopeSheet({ purpose, scopes = MEMO_SCOPES, onSelect, ...sheetProps }: Props) {
  const { t } = useTranslation('memos');
  return (
    <ActionSheet
      {...sheetProps}
      title={t(`scope.${purpose}Title`)}
      actions={scopes.map((scope) => ({
        label: t(`scope.${scope}`),
        isDestructive: purpose === 'delete',
        onPress: () => onSelect(scope),
      }))}
    />
  );
}
