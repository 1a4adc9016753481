import { PAGE_SIZE } from '@evenhand/api';
import { infiniteQueryOptions, type QueryKey } from '@tanstack/react-query';

/** The options for a list that the server gives a page at a time, newest first. */
export const pagedQuery = <Item extends { id: string }>(
  queryKey: QueryKey,
  listBefore: (before?: string) => Promise<Item[]>,
) =>
  infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => listBefore(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page.length < PAGE_SIZE ? undefined : page.at(-1)?.id),
    select: ({ pages }): Item[] => pages.flat(),
  });
