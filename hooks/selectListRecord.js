/**
 * Presents one record of a complete list as a query for QueryBody. A record that the list lacks
 * counts as removed only after a successful fetch, because it may be newer than the cached list.
 */
export const selectListRecord = ({ data, dataUpdatedAt, error, isFetching, refetch }, id) => {
  const record = data?.find((item) => item.id === id);
  const isRemoved = data !== undefined && !record && !isFetching && !error;
  return {
    data: record,
    dataUpdatedAt,
    error: isRemoved ? { code: "not_found" } : error,
    isFetching,
    refetch,
  };
};
