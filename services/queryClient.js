import { QueryClient } from "@tanstack/react-query";

import { HOUR_MS, MINUTE_MS } from "@/utils/dates";

/** Opening a screen, reconnecting or returning to the foreground refetches data of this age. */
export const STALE_TIME_MS = 30_000;
/** A navigation refetches the data of the screens that stay mounted, such as tabs, at this age. */
export const MOUNTED_STALE_TIME_MS = 5 * MINUTE_MS;

// The difference is negative once a clock that was ahead has been corrected.
export const isOlderThan = ({ dataUpdatedAt }, ageMs) =>
  Math.abs(Date.now() - dataUpdatedAt) >= ageMs;

// With true, TanStack Query refetches only what is invalidated or past its staleTime.
const getRefetchMode = ({ state }) => (isOlderThan(state, STALE_TIME_MS) ? "always" : true);

/** For data that rarely changes: it is refetched hourly, and by a screen that opens. */
export const REFERENCE_DATA_OPTIONS = {
  staleTime: HOUR_MS,
  refetchOnReconnect: true,
  refetchOnWindowFocus: true,
};

export const queryClient = new QueryClient({
  defaultOptions: {
    // networkMode "always" makes an offline request fail and show its error, rather than pause.
    queries: {
      networkMode: "always",
      refetchOnMount: getRefetchMode,
      refetchOnReconnect: getRefetchMode,
      refetchOnWindowFocus: getRefetchMode,
      retry: false,
      staleTime: MOUNTED_STALE_TIME_MS,
      gcTime: Infinity,
    },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

/** The key of data that is the same for every caller. It is always persisted. */
export const createPublicKey = (...parts) => ["public", ...parts];

/** The key of one account's data, or a guest's (userId null). It is persisted with meta.isPersisted. */
export const createPersonalKey = (userId, ...parts) => ["personal", userId, ...parts];

/** The key of the records of a public list, which are fetched by id. They are not persisted. */
export const createRecordKey = (listKey, ...parts) => ["record", ...listKey, ...parts];

export const isPersistedQuery = ({ queryKey, meta, state }) =>
  state.data !== undefined && (queryKey[0] === "public" || Boolean(meta?.isPersisted));

/** Cancels and removes the personal queries of every account except userId. */
export const removeOtherAccountQueries = (userId) =>
  queryClient.removeQueries({
    queryKey: ["personal"],
    predicate: ({ queryKey }) => queryKey[1] !== userId,
  });

/** Invalidates the queries under queryKey after a change on the server. */
export const refreshQueries = async (queryKey) => {
  // Invalidation alone reuses a first request in flight, whose response may predate the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
};
