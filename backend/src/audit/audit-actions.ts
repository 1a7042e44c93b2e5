/** `targetId` is a user ID for member and content actions, and `YYYY-MM` for month actions. */
export const AUDIT_ACTIONS = [
  'invitationAccepted',
  'joinApproved',
  'joinRejected',
  'memberLeft',
  'memberRemoved',
  'adminAppointed',
  'adminDemoted',
  'creatorTransferred',
  'spaceRenamed',
  'coverChanged',
  'currencyChanged',
  'inviteCodeReplaced',
  'planChanged',
  'messageRemoved',
  'attachmentDeleted',
  'albumItemRemoved',
  'memoRemoved',
  'reportDismissed',
  'monthClosed',
  'monthReopened',
] as const;

export type AuditAction = (typeof AUDIT_ACTIONS)[number];
