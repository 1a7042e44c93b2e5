import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useTreeCamera } from '@src/hooks/tree/useTreeCamera';
import type { FamilyDirectory } from '@src/models/tree/familyDirectory';
import { getHomeCamera, type Size } from '@src/models/tree/layout/camera';
import { layOutTree } from '@src/models/tree/layout/treeLayout';
import { useTheme } from '@src/theme';
import { ADD_BUTTON_CLEARANCE, IconButton } from '@src/ui';

import { TreeConnector } from './TreeConnector';
import { TreeNode } from './TreeNode';

const DEFAULT_BODY_FONT_SIZE = 16;

interface Props {
  directory: FamilyDirectory;
  viewerId: string;
  onPersonPress: (personId: string) => void;
}

/** The family by generation, which the user can pan and pinch. Only nearby cards are mounted. */
export function TreeCanvas({ directory, viewerId, onPersonPress }: Props) {
  const { t } = useTranslation('tree');
  const { typography } = useTheme();
  const window = useWindowDimensions();
  const [size, setSize] = useState<Size>(window);
  const layout = useMemo(() => layOutTree(directory.graph, viewerId), [directory.graph, viewerId]);

  const viewport = { width: size.width, height: size.height - ADD_BUTTON_CLEARANCE };
  const textScale = (window.fontScale * typography.body.fontSize) / DEFAULT_BODY_FONT_SIZE;
  const home = getHomeCamera(
    viewport,
    layout,
    layout.centres.get(viewerId) ?? { x: 0, y: 0 },
    textScale,
  );
  const { gesture, contentStyle, renderedRange, isDragging, isAtHome, returnHome } = useTreeCamera(
    viewport,
    layout,
    home,
  );

  const isRendered = (x: number, width = 0) =>
    x + width >= renderedRange.left && x <= renderedRange.right;
  // A card moves with the finger that drags it, so the release still lands on the card.
  const handlePersonPress = useCallback(
    (personId: string) => !isDragging.get() && onPersonPress(personId),
    [isDragging, onPersonPress],
  );

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={{ flex: 1 }}>
          <Animated.View
            style={[
              { position: 'absolute', width: layout.width, height: layout.height },
              contentStyle,
            ]}
          >
            {layout.connectors.map(
              (connector, index) =>
                isRendered(connector.x, connector.width) && (
                  <TreeConnector key={index} connector={connector} />
                ),
            )}
            {[...layout.centres].map(([personId, centre]) => {
              const person = directory.peopleById.get(personId);
              if (!person || !isRendered(centre.x)) return null;
              return (
                <TreeNode
                  key={personId}
                  person={person}
                  centre={centre}
                  onPress={handlePersonPress}
                />
              );
            })}
          </Animated.View>
        </View>
      </GestureDetector>
      {!isAtHome && (
        <IconButton
          icon="locate-outline"
          label={t('recentre')}
          onPress={returnHome}
          className="absolute right-4 top-2"
        />
      )}
    </View>
  );
}
