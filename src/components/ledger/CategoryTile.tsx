import type { EntryKind, LedgerCategory } from '@domain/ledger';
import { CATEGORY_STYLES } from '@src/models/ledger/categories';
import { IconTile } from '@src/ui';

interface Props {
  category: LedgerCategory;
  /** A repayment has an icon of its own. */
  kind?: EntryKind;
  size?: number;
}

/** A category's icon on its tint. */
export function CategoryTile({ category, kind, size }: Props) {
  if (kind === 'repayment')
    return <IconTile icon="swap-horizontal-outline" tone="primary" size={size} />;
  return <IconTile {...CATEGORY_STYLES[category]} size={size} />;
}
