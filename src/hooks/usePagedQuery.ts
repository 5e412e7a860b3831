import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useServices } from './useServices';
import { useSession } from './useSession';
import type { Api } from '../api/api';
import type { Page, PageQuery } from '../api/types';
import { REMOTE_KEY } from '../services/queryClient';

export type PagedQuery<Item, ItemPage = Page<Item>> = UseInfiniteQueryResult<{
  items: Item[];
  firstPage: ItemPage;
}>;

/** A list on the server, read page by page. It does not run while signed out. */
export function usePagedQuery<ItemPage extends Page<unknown>>(
  key: readonly unknown[],
  fetchPage: (api: Api, page: PageQuery) => Promise<ItemPage>,
  getItemId: (item: ItemPage['items'][number]) => string,
): PagedQuery<ItemPage['items'][number], ItemPage> {
  const { api } = useServices();
  const { account } = useSession();
  return useInfiniteQuery({
    queryKey: [REMOTE_KEY, ...key],
    queryFn: ({ pageParam: offset }) => fetchPage(api, { offset }),
    enabled: account !== null,
    initialPageParam: 0,
    getNextPageParam: (lastPage) => lastPage.nextOffset,
    select: ({ pages }) => {
      // A row that moves between two requests appears on both pages.
      const items = pages.flatMap((page) => page.items);
      const itemsById = new Map(items.map((item) => [getItemId(item), item]));
      return { items: [...itemsById.values()], firstPage: pages[0] };
    },
  });
}
