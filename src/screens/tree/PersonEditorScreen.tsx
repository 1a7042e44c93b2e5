import { useState } from 'react';

import { PersonEditorForm } from '@src/components/tree/PersonEditorForm';
import { PersonFallback } from '@src/components/tree/PersonFallback';
import { useRecord } from '@src/hooks/sync/useRecords';
import { usePeople } from '@src/hooks/tree/usePeople';
import type { ScreenProps } from '@src/navigation/routes';

/** Edits a relative without an account, or the user's own gender and birthday. */
export function PersonEditorScreen({ route }: ScreenProps<'PersonEditor'>) {
  const { personId } = route.params;
  const relative = usePeople().getPerson(personId);
  const { data: record, isPending } = useRecord('person', personId);
  // The edit is based on the record as first shown, whatever arrives while the form is open.
  const [baseRecord, setBaseRecord] = useState(record);
  if (record && !baseRecord) setBaseRecord(record);

  if (!baseRecord || !relative) return <PersonFallback isLoading={isPending} />;
  return <PersonEditorForm person={baseRecord} term={relative.term} isViewer={relative.isViewer} />;
}
