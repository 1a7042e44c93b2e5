import { CHAT_ERROR_STATUSES } from '../chat/chat.errors.ts';
import { LEDGER_ERROR_STATUSES } from '../ledger/ledger.errors.ts';
import { MEDIA_ERROR_STATUSES } from '../media/media.errors.ts';
import { MEMBERS_ERROR_STATUSES } from '../members/members.errors.ts';
import { MEMOS_ERROR_STATUSES } from '../memos/memos.errors.ts';
import { SETTINGS_ERROR_STATUSES } from '../settings/settings.errors.ts';
import { TREE_ERROR_STATUSES } from '../tree/tree.errors.ts';

/** HTTP status by error code. The app translates each code. */
export const ERROR_STATUSES = {
  INVALID_INPUT: 400,
  INVALID_BIRTH_YEAR: 400,
  UNAUTHENTICATED: 401,
  INVALID_CODE: 401,
  CODE_EXPIRED: 401,
  INVALID_ID_TOKEN: 401,
  UNDER_AGE: 403,
  NOT_FOUND: 404,
  SIGN_UP_REQUIRED: 409,
  ALREADY_EXISTS: 409,
  RECORD_DELETED: 409,
  CURSOR_RESET: 409,
  TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL: 500,
  MAIL_UNAVAILABLE: 503,
  UNAVAILABLE: 503,
  ...MEMOS_ERROR_STATUSES,
  ...TREE_ERROR_STATUSES,
  ...MEDIA_ERROR_STATUSES,
  ...CHAT_ERROR_STATUSES,
  ...LEDGER_ERROR_STATUSES,
  ...MEMBERS_ERROR_STATUSES,
  ...SETTINGS_ERROR_STATUSES,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;
