import type { UseQueryResult } from '@tanstack/react-query';

import { readSetting } from '@src/store/settingTable';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Reads a value stored with `writeSetting`. `data` is null when there is none. */
export function useSetting<Value>(key: string): UseQueryResult<Value | null> {
  return useDatabaseQuery({
    key: ['setting', key],
    topics: ['setting'],
    readData: (database) => readSetting<Value>(database, key),
  });
}
