import type { UseQueryResult } from '@tanstack/react-query';
import { use } from 'react';

import { SpaceIdContext } from '@src/hooks/spaces/useSpaceId';
import type { Topic } from '@src/store/localDatabase';
import { RecordReader, type RecordQuery } from '@src/store/recordReader';
import type { RecordType, StoredRecord } from '@src/store/records';

import { useDatabaseQuery, type LocalQueryOptions } from './useDatabaseQuery';

interface Options<Data> extends LocalQueryOptions {
  /** Defaults to the open space. */
  spaceId?: string;
  /** The record types that `readData` reads. */
  topics: readonly Topic[];
  readData: (reader: RecordReader) => Promise<Data>;
}

/** Derives data from one space's records. */
export function useSpaceQuery<Data>({ readData, ...options }: Options<Data>): UseQueryResult<Data> {
  const openSpaceId = use(SpaceIdContext);
  const spaceId = options.spaceId ?? openSpaceId;
  if (!spaceId) throw new Error('useSpaceQuery needs a spaceId while no space is open');
  return useDatabaseQuery({
    ...options,
    spaceId,
    readData: (database) => readData(new RecordReader(database, spaceId)),
  });
}

type RecordOptions = Pick<Options<unknown>, 'spaceId' | 'isEnabled' | 'keepsPreviousData'>;

export function useRecords<Type extends RecordType>(
  type: Type,
  query: RecordQuery = {},
  options?: RecordOptions,
): UseQueryResult<StoredRecord<Type>[]> {
  return useSpaceQuery({
    ...options,
    key: ['records', query],
    topics: [type],
    readData: (reader) => reader.listRecords(type, query),
  });
}

/** `data` is null when the record does not exist, and undefined until it has been read. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
  options?: RecordOptions,
): UseQueryResult<StoredRecord<Type> | null> {
  return useSpaceQuery({
    ...options,
    key: ['record', id],
    topics: [type],
    readData: async (reader) => (id ? reader.findRecord(type, id) : null),
  });
}
