import { useWindowDimensions, View } from 'react-native';

import { PersonAvatar } from '@src/components/tree/PersonAvatar';
import { useMonthItems } from '@src/hooks/album/useAlbumItems';
import { useItemLabel } from '@src/hooks/album/useItemLabel';
import { usePeople } from '@src/hooks/tree/usePeople';
import type { AlbumSearchTerm } from '@src/models/album/albumQuery';
import { COLUMN_COUNT, type AlbumRow } from '@src/models/album/albumRows';
import { spacing, useTheme } from '@src/theme';
import { Skeleton } from '@src/ui';

import { AlbumTile } from './AlbumTile';
import type { ItemInteraction } from './itemInteraction';

const GAP = spacing.xs;
const MAX_CORNER_RADIUS = 8;

interface Props {
  row: AlbumRow;
  terms: AlbumSearchTerm[];
  interaction: ItemInteraction;
}

/** Three tiles of the grid: side by side, or one large beside two small. */
export function GridRow({ row, terms, interaction }: Props) {
  const items = useMonthItems(row.month, terms);
  const getItemLabel = useItemLabel();
  const { getPersonByUserId } = usePeople();
  const borderRadius = Math.min(useTheme().radii.tile, MAX_CORNER_RADIUS);
  const tileSize =
    (useWindowDimensions().width - 2 * spacing.lg - (COLUMN_COUNT - 1) * GAP) / COLUMN_COUNT;
  const isFeature = row.type === 'feature';
  const rowHeight = isFeature ? 2 * tileSize + GAP : tileSize;

  function renderTile(column: number, size: number) {
    if (!items) return <Skeleton width={size} height={size} />;
    const item = items[row.offset + column];
    return (
      item && (
        <AlbumTile
          item={item}
          label={getItemLabel(item)}
          interaction={interaction}
          style={{ width: size, height: size, borderRadius }}
        >
          <View className="absolute bottom-2 left-2">
            <PersonAvatar person={getPersonByUserId(item.adderId)} size={20} ring="surface" />
          </View>
        </AlbumTile>
      )
    );
  }

  return (
    <View style={{ flexDirection: 'row', gap: GAP, height: rowHeight + GAP }}>
      {renderTile(0, rowHeight)}
      <View
        style={{ flexDirection: isFeature ? 'column' : 'row', gap: GAP, alignSelf: 'flex-start' }}
      >
        {renderTile(1, tileSize)}
        {renderTile(2, tileSize)}
      </View>
    </View>
  );
}
