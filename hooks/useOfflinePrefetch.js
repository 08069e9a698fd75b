import { useEffect } from "react";

import { subscribeToResume } from "@/services/network";
import { isOlderThan, queryClient } from "@/services/queryClient";
import { HOUR_MS } from "@/utils/dates";

import { COURSES_QUERY } from "./useCourses";
import { CLUBS_QUERY, FAQS_QUERY, STAFF_QUERY } from "./useDirectory";
import { OUTCOMES_QUERY } from "./useOutcomes";
import { RESOURCES_QUERY } from "./useResources";

// Not a staleTime, which would have no effect at launch: a restored query is invalidated.
const isPrefetchDue = ({ queryKey }) => {
  const state = queryClient.getQueryState(queryKey);
  return !state || isOlderThan(state, HOUR_MS);
};

const prefetchLists = () => {
  for (const query of [COURSES_QUERY, RESOURCES_QUERY, CLUBS_QUERY, STAFF_QUERY, FAQS_QUERY]) {
    if (isPrefetchDue(query)) queryClient.prefetchQuery(query);
  }
  if (isPrefetchDue(OUTCOMES_QUERY)) queryClient.prefetchInfiniteQuery(OUTCOMES_QUERY);
};

/** Caches the public lists that Home does not show, so that they open and are searchable offline. */
export const useOfflinePrefetch = () => {
  useEffect(() => {
    prefetchLists();
    return subscribeToResume(prefetchLists);
  }, []);
};
