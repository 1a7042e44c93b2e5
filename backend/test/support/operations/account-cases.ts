import { randomUUID } from 'node:crypto';

import { ADMIN_ONLY, type CreateCaseTable } from './operation-case.ts';
import { FIXTURE_TIME } from './request-bodies.ts';

const isSelfService = true;

export const createAccountCases: CreateCaseTable = (fixture) => ({
  getHealth: {},
  listIdentityProviders: {},
  sendEmailCode: { body: { email: 'anna@example.com', language: 'en' } },
  createSession: {
    body: {
      provider: 'email',
      ...fixture.signUp,
      displayName: 'Anna',
      birthYear: 1990,
      hasHadBirthdayThisYear: true,
      language: 'en',
      timeZone: 'Asia/Taipei',
    },
  },
  refreshSession: { body: { refreshToken: fixture.tokens.refreshToken } },
  deleteSession: { isSelfService },
  authenticate: { body: { accessToken: fixture.tokens.accessToken } },
  ping: { body: null },

  getAccount: { isSelfService },
  updateAccount: {
    isSelfService,
    body: { displayName: 'Ann', language: 'zh-Hant', theme: 'archive', timeZone: 'Asia/Taipei' },
  },
  getExportSummary: { isSelfService, query: { scope: 'shared' } },
  downloadExport: { isSelfService, query: { scope: 'shared' } },
  getDeletionPreview: { isSelfService },
  deleteAccount: {
    isSelfService,
    actor: 'soleMember',
    body: {
      successorIdBySpaceId: { [fixture.spaceId]: fixture.ids.peerUserId },
      deletedSpaceIds: [fixture.soleMemberSpaceId],
      erasesSharedContent: true,
    },
  },
  uploadProfilePhoto: { isSelfService, form: { file: fixture.photo } },
  deleteProfilePhoto: { isSelfService },
  downloadProfilePhoto: { actor: 'bystander', path: { id: fixture.profilePhotoId } },

  listNotifications: { isSelfService },
  acknowledgeNotifications: { isSelfService, body: { ids: [randomUUID()] } },
  reportDevice: {
    isSelfService,
    body: {
      allowsNotifications: true,
      coveredUntil: FIXTURE_TIME,
      spaces: [{ spaceId: fixture.spaceId, version: 1 }],
    },
  },
  getNotificationSettings: { isSelfService },
  updateNotificationSettings: { isSelfService, body: { isEmailFallbackEnabled: false } },
  readReceipt: { isSelfService, form: { currency: 'GBP', file: fixture.photo } },
});

export const createMembershipCases: CreateCaseTable = ({ ids, actors, ...fixture }) => {
  const placement = { relationship: { kind: 'son' }, personId: ids.sonId };
  const { relationship } = placement;
  const codeKey = { code: fixture.inviteCode, inviterId: actors.author.id, ...placement };
  const invitationKey = { invitationId: ids.invitationId };
  return {
    createSpace: {
      isSelfService,
      body: { id: randomUUID(), name: 'Chen', coverPreset: 1, currency: 'TWD' },
    },
    updateSpace: [
      { ...ADMIN_ONLY, body: { name: 'Chen', currency: 'TWD', cover: { preset: 2 } } },
      { ...ADMIN_ONLY, body: { cover: { photoId: ids.adminUploadId } } },
    ],
    deleteSpace: { actor: 'soleMember', path: { spaceId: fixture.soleMemberSpaceId } },
    replaceInviteCode: ADMIN_ONLY,
    setMemberRole: [
      { ...ADMIN_ONLY, path: { userId: ids.peerUserId }, body: { role: 'admin' } },
      {
        actor: 'creator',
        deniedActors: ['admin', 'author'],
        path: { userId: ids.peerUserId },
        body: { role: 'creator' },
      },
    ],
    removeMember: { ...ADMIN_ONLY, path: { userId: ids.peerUserId } },
    leaveSpace: {},
    listLogEntries: { ...ADMIN_ONLY, query: { beforeId: randomUUID() } },

    createInvitationLink: { body: placement },
    inviteAccount: { body: { ...placement, accountId: actors.outsider.row.accountId } },
    revokeInvitation: { deniedActors: ['bystander'], path: invitationKey },
    approveJoinRequest: {
      ...ADMIN_ONLY,
      path: { invitationId: ids.joinRequestId },
      body: { correction: placement },
    },
    rejectJoinRequest: { ...ADMIN_ONLY, path: { invitationId: ids.joinRequestId } },
    previewJoin: [
      { isSelfService, actor: 'outsider', body: { key: codeKey } },
      { actor: 'invitee', deniedActors: ['admin'], body: { key: invitationKey } },
    ],
    confirmJoin: [
      { isSelfService, actor: 'outsider', body: { key: codeKey, relationship } },
      {
        isSelfService,
        actor: 'outsider',
        body: { key: { token: fixture.linkToken }, relationship },
      },
      { actor: 'invitee', deniedActors: ['admin'], body: { key: invitationKey, relationship } },
    ],
    withdrawJoin: { actor: 'invitee', deniedActors: ['admin', 'author'], path: invitationKey },

    listChanges: { query: { cursor: fixture.cursor } },
    listSnapshot: { query: { type: 'memo', beforeVersion: 1000 } },
    listLostRecords: {
      ignoredIdFields: ['body.keys.0.id'],
      body: { keys: [{ type: 'memo', id: ids.memoId }] },
    },
  };
};
