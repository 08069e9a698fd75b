import { createPublicKey, queryClient } from "@/services/queryClient";

import { useSocketEvent } from "./useSocket";

// A server worker reuses a public response for 1 second, so an earlier request can miss the change.
const REFETCH_DELAY_MS = 1100;
// Each is the name of a notification category and of a public list.
const CALENDAR_CATEGORIES = ["events", "deadlines"];

const invalidateResource = (resourceName) => {
  const listKey = createPublicKey(resourceName);
  queryClient.invalidateQueries({ queryKey: listKey });
  queryClient.invalidateQueries({ queryKey: ["record", ...listKey] });
};

const handleFeedChange = ({ categories }) => {
  const resourceNames = [
    "announcements",
    ...CALENDAR_CATEGORIES.filter((category) => categories.includes(category)),
  ];
  setTimeout(() => resourceNames.forEach(invalidateResource), REFETCH_DELAY_MS);
};

const refetchStaleContent = () =>
  queryClient.refetchQueries(
    { queryKey: createPublicKey(), type: "active", stale: true },
    { cancelRefetch: false },
  );

/** Refreshes news, events and deadlines when staff publish or move one, whatever the opt-ins. */
export const useLiveContent = () => {
  useSocketEvent("notifications:changed", handleFeedChange);
  useSocketEvent("connect", refetchStaleContent);
};
