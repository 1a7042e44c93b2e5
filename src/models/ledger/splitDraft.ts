import { createWeightedSplits, type Split } from '@domain/ledger';
import {
  formatAmountText,
  parseAmount,
  sumAmounts,
  validateAmount,
  type AmountError,
} from '@domain/money';

export const SPLIT_METHODS = ['equal', 'shares', 'exact'] as const;
export type SplitMethod = (typeof SPLIT_METHODS)[number];

export interface SplitParticipant {
  personId: string;
  shareCount: number;
  amountText: string;
}

/** A split as it is being edited. Without participants, the payment is not split. */
export interface SplitDraft {
  method: SplitMethod;
  participants: SplitParticipant[];
}

export type AmountInputError = AmountError | 'zero';

export const EMPTY_SPLIT: SplitDraft = { method: 'equal', participants: [] };

/** Why `text` is not a positive amount, or `null` where it is one. */
export function findAmountError(text: string, currency: string): AmountInputError | null {
  const { amountMinor, error } = validateAmount(text, currency);
  return amountMinor === 0 ? 'zero' : error;
}

export function createSplitDraft(splits: readonly Split[], currency: string): SplitDraft {
  let method: SplitMethod = 'equal';
  if (splits.some((split) => split.shareCount === null)) method = 'exact';
  else if (splits.some((split) => split.shareCount !== 1)) method = 'shares';
  const participants = splits.map(({ personId, shareCount, amountMinor }) => ({
    personId,
    shareCount: shareCount ?? 1,
    amountText: method === 'exact' ? formatAmountText(amountMinor, currency) : '',
  }));
  return { method, participants };
}

/** An exact amount that is empty or invalid counts as zero; `hasSplitError` detects the latter. */
export function listSplits(
  { method, participants }: SplitDraft,
  amountMinor: number,
  currency: string,
): Split[] {
  if (method === 'exact' || participants.length === 0) {
    return participants.map(({ personId, amountText }) => ({
      personId,
      amountMinor: parseAmount(amountText, currency) ?? 0,
      shareCount: null,
    }));
  }
  return createWeightedSplits(
    amountMinor,
    participants.map(({ personId, shareCount }) => ({
      personId,
      shareCount: method === 'equal' ? 1 : shareCount,
    })),
  );
}

/** The part of `amountMinor` that no participant has; negative where they have too much. */
export function getUnassignedMinor(
  draft: SplitDraft,
  amountMinor: number,
  currency: string,
): number {
  const splits = listSplits(draft, amountMinor, currency);
  return splits.length === 0
    ? 0
    : amountMinor - sumAmounts(splits.map((split) => split.amountMinor));
}

export function findExactAmountError(amountText: string, currency: string): AmountError | null {
  const { error } = validateAmount(amountText, currency);
  return error === 'empty' ? null : error;
}

export function hasSplitError(draft: SplitDraft, amountMinor: number, currency: string): boolean {
  const hasInvalidAmount =
    draft.method === 'exact' &&
    draft.participants.some(({ amountText }) => findExactAmountError(amountText, currency));
  return hasInvalidAmount || getUnassignedMinor(draft, amountMinor, currency) !== 0;
}

export function createParticipant(personId: string): SplitParticipant {
  return { personId, shareCount: 1, amountText: '' };
}

/** A repayment's split: the whole amount goes to its one recipient. */
export function createRecipientSplit(personId: string): SplitDraft {
  return { method: 'equal', participants: [createParticipant(personId)] };
}

/** Adds, changes or with `null` removes a participant. The order decides who gets leftover units. */
export function replaceParticipant(
  draft: SplitDraft,
  personId: string,
  replacement: SplitParticipant | null,
): SplitDraft {
  const participants = [...draft.participants];
  const index = participants.findIndex((participant) => participant.personId === personId);
  participants.splice(
    index === -1 ? participants.length : index,
    1,
    ...(replacement ? [replacement] : []),
  );
  return { ...draft, participants };
}
