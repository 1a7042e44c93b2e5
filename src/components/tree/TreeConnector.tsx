import { memo } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { Connector } from '@src/models/tree/layout/connectors';
import { useTheme } from '@src/theme';

const LINE_WIDTH = 2;

interface Props {
  connector: Connector;
}

/** One piece of line. These are views, since Android draws an SVG into a bitmap of its full size. */
export const TreeConnector = memo(function TreeConnector({ connector }: Props) {
  const { outline } = useTheme().colors;
  const { shape, x, y, width, height } = connector;
  const cornerStyle = { borderColor: outline, borderTopWidth: LINE_WIDTH };
  const shapeStyles: Record<Connector['shape'], ViewStyle> = {
    line: { backgroundColor: outline },
    leftCorner: { ...cornerStyle, borderLeftWidth: LINE_WIDTH, borderTopLeftRadius: width },
    rightCorner: { ...cornerStyle, borderRightWidth: LINE_WIDTH, borderTopRightRadius: width },
  };
  const frame = {
    left: x - LINE_WIDTH / 2,
    top: y - LINE_WIDTH / 2,
    width: width + LINE_WIDTH,
    height: height + LINE_WIDTH,
  };
  return <View className="absolute" style={[frame, shapeStyles[shape]]} />;
});
