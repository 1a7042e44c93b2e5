import { useState } from 'react';

import { useRecord } from '@src/hooks/sync/useRecords';
import type { RecordType, StoredRecord } from '@src/store/records';

/** A record as an editor first read it. A later change or deletion leaves the open form alone. */
export function useOpenedRecord<Type extends RecordType>(type: Type, id: string | undefined) {
  const query = useRecord(type, id);
  const [record, setRecord] = useState<StoredRecord<Type> | null>(null);
  if (!record && query.data && !query.isFetching) setRecord(query.data);
  return { record, query };
}
