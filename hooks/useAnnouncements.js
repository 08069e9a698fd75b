import { useInfiniteQuery } from "@tanstack/react-query";

import { getAnnouncement, listAnnouncements } from "@/services/api/announcements";
import { createPublicKey, MOUNTED_STALE_TIME_MS, queryClient } from "@/services/queryClient";

import { flattenPages, useRecordQuery } from "./queries";

const ANNOUNCEMENTS_KEY = createPublicKey("announcements");

const getUnfilteredState = () => queryClient.getQueryState([...ANNOUNCEMENTS_KEY, null]);

/** Filters the cached unfiltered list, so that a category opens at once, and offline. */
const deriveCategoryData = (category) => {
  const data = getUnfilteredState()?.data;
  if (!data) return undefined;
  const items = flattenPages(data).filter((announcement) => announcement.category === category);
  if (items.length === 0 && data.pages.at(-1).nextCursor) return undefined;
  return { pages: [{ items, nextCursor: null }], pageParams: [null] };
};

/** The announcements of category, or of every category when it is null. */
export const useAnnouncementList = (category = null) =>
  useInfiniteQuery({
    queryKey: [...ANNOUNCEMENTS_KEY, category],
    queryFn: ({ pageParam }) => listAnnouncements({ category, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    initialData: () => deriveCategoryData(category),
    initialDataUpdatedAt: () => getUnfilteredState()?.dataUpdatedAt,
    // Derived data can be incomplete, so it is stale until the first response replaces it.
    staleTime: ({ state }) => (state.dataUpdateCount === 0 ? 0 : MOUNTED_STALE_TIME_MS),
  });

export const useAnnouncement = (id) =>
  useRecordQuery({ listKey: ANNOUNCEMENTS_KEY, id, getRecord: getAnnouncement });
