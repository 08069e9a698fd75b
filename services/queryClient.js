import { QueryClient } from "@tanstack/react-query";

export const STALE_TIME_MS = 30_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // networkMode "always" makes an offline request fail and show its error, rather than pause.
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: false,
      staleTime: STALE_TIME_MS,
      gcTime: Infinity,
    },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

/** The key of data that is the same for every caller. It is always persisted. */
export const createPublicKey = (...parts) => ["public", ...parts];

/** The key of one account's data, or a guest's (userId null). It is persisted with meta.isPersisted. */
export const createPersonalKey = (userId, ...parts) => ["personal", userId, ...parts];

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
