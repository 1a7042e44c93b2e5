import { useState } from 'react';

import { getMemoInput } from '@domain/memos/memo-edits';
import { MemoPlaceholder } from '@src/components/memos/MemoPlaceholder';
import { MemoForm } from '@src/components/memos/editor/MemoForm';
import { useOccurrence, type StoredOccurrence } from '@src/hooks/memos/useOccurrence';
import { useClock } from '@src/hooks/useClock';
import { createMemoDraft } from '@src/models/memos/memoDraft';
import type { ScreenProps } from '@src/navigation/routes';

/** Adds a memo, optionally prefilled, or edits the occurrence that `memoId` names. */
export function MemoEditorScreen({ route: { params = {} } }: ScreenProps<'MemoEditor'>) {
  const { nowLocal, zone } = useClock();
  const [draft] = useState(() => createMemoDraft(params, nowLocal, zone));
  const query = useOccurrence(params);
  // The edit is relative to the first reading, and outlives a deletion on another device.
  const [original, setOriginal] = useState<StoredOccurrence | null>(null);
  if (!original && query.data && !query.isFetching) setOriginal(query.data);

  if (params.memoId === undefined) return <MemoForm initialInput={draft} original={null} />;
  if (!original) return <MemoPlaceholder query={query} />;
  return (
    <MemoForm
      initialInput={getMemoInput(original.memo, original.occurrenceDate)}
      original={original}
    />
  );
}
