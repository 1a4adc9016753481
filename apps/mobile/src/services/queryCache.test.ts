import { dehydrate } from '@tanstack/react-query';
import { createPersistOptions, createQueryClient, KEPT_OFFLINE } from './queryCache';

const client = createQueryClient();

const storedData = () =>
  dehydrate(client, createPersistOptions().dehydrateOptions).queries.map(({ state }) => state.data);

afterEach(() => client.clear());

test('only queries that opt in are stored', async () => {
  await client.prefetchQuery({ queryKey: ['cases'], queryFn: () => 'a case', ...KEPT_OFFLINE });
  await client.prefetchQuery({ queryKey: ['scan'], queryFn: () => 'a quoted clause' });
  expect(storedData()).toEqual(['a case']);
});

test('a failed refresh does not drop what was stored', async () => {
  const cases = { queryKey: ['cases'], staleTime: 0, ...KEPT_OFFLINE };
  await client.prefetchQuery({ ...cases, queryFn: () => 'a case' });
  await client.prefetchQuery({ ...cases, queryFn: () => Promise.reject(new Error('down')) });
  expect(client.getQueryState(['cases']).status).toBe('error');
  expect(storedData()).toEqual(['a case']);
});
