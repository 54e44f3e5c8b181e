/** Presents several query results as one, whose data is the array of theirs once all have loaded. */
export function combineQueries(...queries) {
  const pendingQueries = queries.filter((query) => query.currentData === undefined);
  return {
    currentData:
      pendingQueries.length === 0 ? queries.map((query) => query.currentData) : undefined,
    error: pendingQueries.find((query) => query.error)?.error,
    isFetching: pendingQueries.some((query) => query.isFetching),
    refetch: () => pendingQueries.forEach((query) => query.refetch()),
  };
}
