import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { useTheme } from '@src/theme';

import { AlbumDrawing } from './illustrations/AlbumDrawing';
import { CalendarDrawing } from './illustrations/CalendarDrawing';
import { ChatDrawing } from './illustrations/ChatDrawing';
import { ErrorDrawing } from './illustrations/ErrorDrawing';
import { InvitationDrawing } from './illustrations/InvitationDrawing';
import { LedgerDrawing } from './illustrations/LedgerDrawing';
import { MemosDrawing } from './illustrations/MemosDrawing';
import { PermissionDrawing } from './illustrations/PermissionDrawing';
import { SearchDrawing } from './illustrations/SearchDrawing';
import { ShieldDrawing } from './illustrations/ShieldDrawing';
import { SpacesDrawing } from './illustrations/SpacesDrawing';
import { SproutDrawing } from './illustrations/SproutDrawing';
import { StorageDrawing } from './illustrations/StorageDrawing';
import { TreeDrawing } from './illustrations/TreeDrawing';
import { WaitingDrawing } from './illustrations/WaitingDrawing';
import { MIN_TALL_WINDOW_HEIGHT } from './layout';

const DRAWINGS = {
  album: AlbumDrawing,
  calendar: CalendarDrawing,
  chat: ChatDrawing,
  error: ErrorDrawing,
  invitation: InvitationDrawing,
  ledger: LedgerDrawing,
  memos: MemosDrawing,
  permission: PermissionDrawing,
  search: SearchDrawing,
  shield: ShieldDrawing,
  spaces: SpacesDrawing,
  sprout: SproutDrawing,
  storage: StorageDrawing,
  tree: TreeDrawing,
  waiting: WaitingDrawing,
};

export type IllustrationName = keyof typeof DRAWINGS;

interface Props {
  name: IllustrationName;
  /** Defaults to 164, or to 120 in a short window. */
  size?: number;
}

/** A small decorative drawing in the theme's colours, on a tinted disc. */
export function Illustration({ name, size }: Props) {
  const isWindowShort = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  const diameter = size ?? (isWindowShort ? 120 : 164);
  const { colors } = useTheme();
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg width={diameter} height={diameter} viewBox="0 0 160 160">
        <Circle cx={80} cy={80} r={80} fill={colors.primaryTint} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Drawing />
        </G>
      </Svg>
    </View>
  );
}
