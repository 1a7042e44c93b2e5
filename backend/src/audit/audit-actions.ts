/** `targetId` is a user ID for member and content actions, and `YYYY-MM` for month actions. */
export const AUDIT_ACTIONS = [
  'joinApproved',
  'joinRejected',
  'memberRemoved',
  'adminAppointed',
  'adminDemoted',
  'creatorTransferred',
  'spaceRenamed',
  'coverChanged',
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
