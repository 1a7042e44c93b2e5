import {
  memoEventSchema,
  memoSchema,
  memoSubscriptionSchema,
  occurrenceStateSchema,
} from '../domain/memos/memo-records.ts';

/** Record schemas by type, in first-load order. */
export const MEMOS_RECORDS = {
  memo: memoSchema,
  occurrenceState: occurrenceStateSchema,
  memoSubscription: memoSubscriptionSchema,
  memoEvent: memoEventSchema,
};
