import { createResource, type Resource } from './createResource';

const PAGE_SIZE = 30;

export type PageQuery = { limit: number; before?: string };

export type PagedList<Item> = {
  items: Item[];
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMoreError: unknown;
};

export type PagedResource<Item> = Resource<PagedList<Item>> & {
  /** Appends the next page. Never rejects: see `loadMoreError` in the data. */
  loadMore(): Promise<void>;
};

/** A list, newest first, that the server pages with `?limit=` and `?before=<id>`. */
export function createPagedResource<Item extends { id: string }>({
  fetchPage,
}: {
  fetchPage: (query: PageQuery) => Promise<Item[]>;
}): PagedResource<Item> {
  const resource: Resource<PagedList<Item>> = createResource({
    fetchData: async () =>
      mergeFirstPage(await fetchPage({ limit: PAGE_SIZE }), resource.getData()),
  });

  async function loadMore(): Promise<void> {
    const list = resource.getData();
    if (!list?.hasMore || list.isLoadingMore) return;
    const before = list.items.at(-1)?.id;

    /** Does nothing once a reload or a sign-out has replaced the end of the list. */
    function updateList(getChange: (items: Item[]) => Partial<PagedList<Item>>): void {
      const data = resource.getData();
      if (!data || data.items.at(-1)?.id !== before) return;
      resource.store.setState({ data: { ...data, ...getChange(data.items) } });
    }

    updateList(() => ({ isLoadingMore: true, loadMoreError: null }));
    try {
      const page = await fetchPage({ limit: PAGE_SIZE, before });
      const hasMore = page.length === PAGE_SIZE;
      updateList((items) => ({ items: [...items, ...page], hasMore, isLoadingMore: false }));
    } catch (loadMoreError) {
      updateList(() => ({ isLoadingMore: false, loadMoreError }));
    }
  }

  return { ...resource, loadMore };
}

/** Keeps the loaded items that follow `firstPage`, so that a reload keeps the scroll position. */
function mergeFirstPage<Item extends { id: string }>(
  firstPage: Item[],
  list: PagedList<Item> | undefined,
): PagedList<Item> {
  const hasMore = firstPage.length === PAGE_SIZE;
  const overlapIndex = list?.items.findIndex(({ id }) => id === firstPage.at(-1)?.id) ?? -1;
  if (list && hasMore && overlapIndex >= 0) {
    return { ...list, items: [...firstPage, ...list.items.slice(overlapIndex + 1)] };
  }
  return { items: firstPage, hasMore, isLoadingMore: false, loadMoreError: null };
}
