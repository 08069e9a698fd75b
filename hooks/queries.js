import { useQuery } from "@tanstack/react-query";

import {
  createPersonalKey,
  createRecordKey,
  queryClient,
  refreshQueries,
} from "@/services/queryClient";
import { useSessionStore } from "@/stores/session";

/** Returns the signed-in account's ID, or null for a guest. */
export const useUserId = () => useSessionStore((session) => session.userId);

/** A query under the signed-in account's key. It is disabled for a guest. */
export const usePersonalQuery = ({ queryKey, ...options }) => {
  const userId = useUserId();
  return useQuery({
    queryKey: createPersonalKey(userId, ...queryKey),
    enabled: userId !== null,
    ...options,
  });
};

export const flattenPages = ({ pages }) => pages.flatMap((page) => page.items);

/** Returns { record, dataUpdatedAt } for each list under listKey that has the id, newest first. */
const listCachedCopies = (listKey, id) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: listKey })
    .map(({ state: { data = [], dataUpdatedAt } }) => ({
      record: (data.pages ? flattenPages(data) : data).find((item) => item.id === id),
      dataUpdatedAt,
    }))
    .filter(({ record }) => record)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);

/**
 * A record's query, which starts from its most recent copy in the lists under listKey. A response
 * that shows the record changed or removed also refreshes those lists.
 */
export const useRecordQuery = ({ listKey, id, getRecord }) => {
  const refreshOutdatedLists = (currentRecord) => {
    const isOutdated = ({ record }) => JSON.stringify(record) !== JSON.stringify(currentRecord);
    if (listCachedCopies(listKey, id).some(isOutdated)) refreshQueries(listKey);
  };

  const fetchRecord = async () => {
    try {
      const record = await getRecord(id);
      refreshOutdatedLists(record);
      return record;
    } catch (error) {
      if (error.code === "not_found") refreshOutdatedLists(null);
      throw error;
    }
  };

  const [cachedCopy] = listCachedCopies(listKey, id);
  return useQuery({
    queryKey: createRecordKey(listKey, id),
    queryFn: fetchRecord,
    initialData: cachedCopy?.record,
    initialDataUpdatedAt: cachedCopy?.dataUpdatedAt,
    refetchOnMount: "always",
    gcTime: 0,
  });
};

/** Presents named queries as one, whose data has the same names once every query has data. */
export const combineQueries = (queriesByName) => {
  const queries = Object.values(queriesByName);
  const dataEntries = Object.entries(queriesByName).map(([name, query]) => [name, query.data]);
  return {
    data: queries.every((query) => query.data !== undefined)
      ? Object.fromEntries(dataEntries)
      : undefined,
    dataUpdatedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
    error: queries.find((query) => query.error)?.error ?? null,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
};
