import { getKind } from '@src/models/memos/memoKinds';
import { getAccentName } from '@src/theme';
import { IconTile } from '@src/ui';

interface Props {
  /** The kind's number, 1 to 39. */
  kind: number;
  size?: number;
}

/** A memo kind's icon on its tinted square. */
export function KindTile({ kind, size }: Props) {
  const { icon, colorIndex } = getKind(kind);
  return <IconTile icon={icon} tone={getAccentName(colorIndex)} size={size} />;
}
