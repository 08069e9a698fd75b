import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { persistQueryClient } from "@tanstack/react-query-persist-client";

import { isString } from "@/utils/validators";

import { isPersistedQuery, queryClient } from "./queryClient";

const CACHE_VERSION = "1";
// Android cannot read an AsyncStorage value of more than about 2 MB.
const MAX_CACHE_BYTES = 1_800_000;

const keepFirstPage = (data) =>
  data.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

const createStoredQuery = (query) => ({
  ...query,
  state: {
    ...query.state,
    data: keepFirstPage(query.state.data),
    status: "success",
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  },
});

/** Keeps the smallest queries that fit in MAX_CACHE_BYTES together. */
const limitTotalSize = (queries) => {
  const encoder = new TextEncoder();
  let totalBytes = 0;
  return queries
    .map((query) => ({ query, byteCount: encoder.encode(JSON.stringify(query)).length }))
    .sort((first, second) => first.byteCount - second.byteCount)
    .filter(({ byteCount }) => (totalBytes += byteCount) <= MAX_CACHE_BYTES)
    .map(({ query }) => query);
};

const replaceQueries = (cache, queries) => ({ ...cache, clientState: { queries, mutations: [] } });

const serializeCache = (cache) => {
  const queries = limitTotalSize(cache.clientState.queries.map(createStoredQuery));
  return JSON.stringify(replaceQueries(cache, queries));
};

const listRecords = (data) =>
  data.pages?.flatMap((page) => page.items) ?? data.items ?? [data].flat();

// The department's configuration is the only record without an id.
const hasValidData = ({ state }) =>
  listRecords(state.data).every((record) => isString(record?.id ?? record?.timeZone));

/** Drops the queries whose data is corrupt. If this throws, the persister drops the whole cache. */
const deserializeCache = (text) => {
  const cache = JSON.parse(text);
  return replaceQueries(cache, cache.clientState.queries.filter(hasValidData));
};

/** Restores the stored cache, then stores each change. Returns [unsubscribe, restorePromise]. */
export const startQueryPersistence = () =>
  persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: "homerow.queryCache",
      serialize: serializeCache,
      deserialize: deserializeCache,
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isPersistedQuery },
  });
