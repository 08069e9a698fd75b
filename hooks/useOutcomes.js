import { useInfiniteQuery } from "@tanstack/react-query";

import { listOutcomes } from "@/services/api/outcomes";
import { createPublicKey } from "@/services/queryClient";

import { flattenPages } from "./queries";

export const OUTCOMES_QUERY = {
  queryKey: createPublicKey("outcomes"),
  queryFn: ({ pageParam }) => listOutcomes(pageParam),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  select: flattenPages,
};

export const useOutcomes = () => useInfiniteQuery(OUTCOMES_QUERY);
