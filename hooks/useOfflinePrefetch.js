import { useEffect } from "react";

import { subscribeToResume } from "@/services/network";
import { queryClient } from "@/services/queryClient";
import { HOUR_MS } from "@/utils/dates";

import { CLUBS_QUERY, FAQS_QUERY, STAFF_QUERY } from "./useDirectory";
import { OUTCOMES_QUERY } from "./useOutcomes";
import { RESOURCES_QUERY } from "./useResources";

const prefetchLists = () => {
  for (const query of [RESOURCES_QUERY, CLUBS_QUERY, STAFF_QUERY, FAQS_QUERY]) {
    queryClient.prefetchQuery({ ...query, staleTime: HOUR_MS });
  }
  queryClient.prefetchInfiniteQuery({ ...OUTCOMES_QUERY, staleTime: HOUR_MS });
};

/** Caches the public lists that Home does not show, so that they open and are searchable offline. */
export const useOfflinePrefetch = () => {
  useEffect(() => {
    prefetchLists();
    return subscribeToResume(prefetchLists);
  }, []);
};
