import { useTranslation } from 'react-i18next';

import { MEMO_SCOPES, type MemoScope } from '@domain/memos/memo-input';
import { CardGroup, ListRow, Sheet } from '@src/ui';

interface Props {
  isVisible: boolean;
  purpose: 'edit' | 'delete';
  /** Defaults to all three. */
  scopes?: readonly MemoScope[];
  /** Receives the chosen scope, or null when the sheet was dismissed. */
  onClose: (scope: MemoScope | null) => void;
}

/** Asks which occurrences of a repeating memo an edit or a deletion applies to. */
export function ScopeSheet({ isVisible, purpose, scopes = MEMO_SCOPES, onClose }: Props) {
  const { t } = useTranslation('memos');
  return (
    <Sheet isVisible={isVisible} title={t(`scope.${purpose}Title`)} onClose={() => onClose(null)}>
      <CardGroup>
        {scopes.map((scope) => (
          <ListRow
            key={scope}
            title={t(`scope.${scope}`)}
            isDestructive={purpose === 'delete'}
            hasChevron={false}
            onPress={() => onClose(scope)}
          />
        ))}
      </CardGroup>
    </Sheet>
  );
}
