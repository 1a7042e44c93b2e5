import type { ScreenDefinitions } from './screenDefinition';

export type MemberRoutes = {
  /** With `personId`, the invitee takes over that tree node. */
  Invite: { personId: string } | undefined;
  Members: undefined;
  ManagementLog: undefined;
  SpaceSettings: undefined;
};

export const MEMBER_SCREENS: Partial<ScreenDefinitions<MemberRoutes>> = {};
