import {
  createPublicKey,
  createRecordKey,
  isOlderThan,
  queryClient,
  refreshQueries,
} from "@/services/queryClient";

import { useSocketEvent } from "./useSocket";

// A server worker reuses a public response for 1 second, so an earlier request can miss the change.
const REFETCH_DELAY_MS = 1100;
// Data this recent was fetched by the launch or the resume that also connected the socket.
const RECENT_DATA_AGE_MS = 5000;
// Each is the name of a notification category and of a public list.
const CALENDAR_CATEGORIES = ["events", "deadlines"];

const listAffectedKeys = (categories) =>
  ["announcements", ...CALENDAR_CATEGORIES.filter((category) => categories.includes(category))]
    .map((resourceName) => createPublicKey(resourceName))
    .flatMap((listKey) => [listKey, createRecordKey(listKey)]);

const handleFeedChange = ({ categories }) => {
  setTimeout(() => listAffectedKeys(categories).forEach(refreshQueries), REFETCH_DELAY_MS);
};

const handleSocketConnect = () => {
  for (const queryKey of listAffectedKeys(CALENDAR_CATEGORIES)) {
    queryClient.invalidateQueries(
      { queryKey, predicate: ({ state }) => isOlderThan(state, RECENT_DATA_AGE_MS) },
      { cancelRefetch: false },
    );
  }
  // An urgent announcement must not be missed, even between a recent response and the connection.
  setTimeout(() => refreshQueries(createPublicKey("announcements", "urgent")), REFETCH_DELAY_MS);
  // The server is reachable again, so the other lists that failed are retried.
  queryClient.refetchQueries(
    { queryKey: createPublicKey(), type: "active", stale: true },
    { cancelRefetch: false },
  );
};

/** Refreshes news, events and deadlines when staff publish or move one, whatever the opt-ins. */
export const useLiveContent = () => {
  useSocketEvent("notifications:changed", handleFeedChange);
  useSocketEvent("connect", handleSocketConnect);
};
