import { QueryObserver } from '@tanstack/react-query';

import { LocalDatabase } from '@src/store/localDatabase';
import { writeSetting } from '@src/store/settingTable';
import { FakeDatabases } from '@test/fakes/fakeDatabases';

import { createQueryClient, watchLocalQueries } from './queryClient';

it('finishes a read that overlaps a burst of writes, then repeats it once', async () => {
  const database = await LocalDatabase.openDatabase(await new FakeDatabases().openDatabase('test'));
  const queryClient = createQueryClient();
  watchLocalQueries(queryClient, database);
  let finishFirstRead = (_result: string) => {};
  const queryFn = jest
    .fn(async () => 'current')
    .mockReturnValueOnce(new Promise((resolve) => (finishFirstRead = resolve)));
  const queryKey = ['local', { spaceId: null, topics: ['setting'] }];
  const observer = new QueryObserver(queryClient, { queryKey, queryFn, gcTime: Infinity });
  const results = new Set<string | undefined>();
  const currentResult = new Promise<void>((resolve) =>
    observer.subscribe(({ data }) => {
      results.add(data);
      if (data === 'current') resolve();
    }),
  );

  for (const value of [1, 2, 3]) await writeSetting(database, 'key', value);
  finishFirstRead('outdated');
  await currentResult;

  expect([...results].filter(Boolean)).toEqual(['outdated', 'current']);
  expect(queryFn).toHaveBeenCalledTimes(2);
});
