import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import type { AlbumItem } from '@src/lib/api/generated';

/** The selected items by ID, or null while the user is not selecting. */
export function useItemSelection() {
  const [selection, setSelection] = useState<ReadonlyMap<string, AlbumItem> | null>(null);
  const isSelecting = selection !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelection(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  function toggleItem(item: AlbumItem): void {
    const nextSelection = new Map(selection);
    if (!nextSelection.delete(item.id)) nextSelection.set(item.id, item);
    setSelection(nextSelection);
  }

  return {
    selection,
    toggleItem,
    startSelection: () => setSelection(new Map()),
    endSelection: () => setSelection(null),
  };
}
