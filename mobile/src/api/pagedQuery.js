/**
 * Defines an infinite query over a `{items, nextCursor}` list.
 * `query` returns the request for the first page.
 */
export function definePagedQuery(build, { query, ...definition }) {
  return build.infiniteQuery({
    ...definition,
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: (lastPage) => lastPage.nextCursor,
    },
    query: ({ queryArg, pageParam }) => {
      const request = query(queryArg);
      return { ...request, params: { ...request.params, cursor: pageParam || undefined } };
    },
  });
}

export function getPagedItems(data) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
