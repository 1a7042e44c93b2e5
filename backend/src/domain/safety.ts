import { createTextSchema } from './fields.ts';

export const MAX_REPORT_DETAILS_LENGTH = 2000;

/** A report's `targetId` is a user ID, a message ID or an album item ID, and null for a problem. */
export const REPORT_TARGET_TYPES = ['problem', 'person', 'message', 'photo'] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const REPORT_REASONS = ['inappropriate', 'harassment', 'scam', 'privacy', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** A problem with the app has no target, so its details are required. */
export function createReportDetailsSchema(targetType: ReportTargetType) {
  return createTextSchema(targetType === 'problem' ? 1 : 0, MAX_REPORT_DETAILS_LENGTH);
}

export function getBlockId(userId: string, blockedUserId: string): string {
  return `${userId}:${blockedUserId}`;
}
