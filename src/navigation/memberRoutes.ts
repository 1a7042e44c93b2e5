import type { JoinKey } from '@src/lib/api/generated';
import { EditSpaceScreen } from '@src/screens/members/EditSpaceScreen';
import { InviteScreen } from '@src/screens/members/InviteScreen';
import { JoinConfirmScreen } from '@src/screens/members/JoinConfirmScreen';
import { JoinSpaceScreen } from '@src/screens/members/JoinSpaceScreen';
import { ManagementLogScreen } from '@src/screens/members/ManagementLogScreen';
import { MembersScreen } from '@src/screens/members/MembersScreen';
import { ScanQrCodeScreen } from '@src/screens/members/ScanQrCodeScreen';
import { SpaceSettingsScreen } from '@src/screens/members/SpaceSettingsScreen';

import { EDITOR_OPTIONS, type ScreenDefinitions } from './screenDefinition';

export type MemberRoutes = {
  /** With `personId`, the invitee takes over that tree node. */
  Invite: { personId: string } | undefined;
  Members: undefined;
  ManagementLog: undefined;
  SpaceSettings: undefined;
  EditSpace: undefined;
  JoinSpace: { isLinkDamaged: boolean } | undefined;
  ScanQrCode: undefined;
  JoinConfirm: { joinKey: JoinKey };
};

export const MEMBER_SCREENS: ScreenDefinitions<MemberRoutes> = {
  Invite: { getComponent: () => InviteScreen, options: EDITOR_OPTIONS },
  Members: { getComponent: () => MembersScreen },
  ManagementLog: { getComponent: () => ManagementLogScreen },
  SpaceSettings: { getComponent: () => SpaceSettingsScreen },
  EditSpace: { getComponent: () => EditSpaceScreen, options: EDITOR_OPTIONS },
  JoinSpace: { getComponent: () => JoinSpaceScreen, isAccountLevel: true },
  ScanQrCode: { getComponent: () => ScanQrCodeScreen, isAccountLevel: true },
  JoinConfirm: {
    getComponent: () => JoinConfirmScreen,
    options: EDITOR_OPTIONS,
    isAccountLevel: true,
  },
};
