import type { MemoInput } from '@domain/memos/memo-input';

/** What each card of the editor receives. */
export interface MemoFieldProps {
  input: MemoInput;
  onChange: (fields: Partial<MemoInput>) => void;
  /** Returns the translated validation error of `field`. */
  getError: (field: keyof MemoInput) => string | undefined;
}
