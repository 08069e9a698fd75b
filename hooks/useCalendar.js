import { useQuery } from "@tanstack/react-query";

import { createPublicKey } from "@/services/queryClient";
import { refreshCalendarItem, refreshCalendarItems } from "@/stores/reminders";

import { useRecordQuery } from "./queries";

const LIST_KEYS = { event: createPublicKey("events"), deadline: createPublicKey("deadlines") };

const useItemList = (itemType) =>
  useQuery({ queryKey: LIST_KEYS[itemType], queryFn: () => refreshCalendarItems(itemType) });

const useItem = (itemType, id) =>
  useRecordQuery({
    listKey: LIST_KEYS[itemType],
    id,
    getRecord: () => refreshCalendarItem(itemType, id),
  });

export const useEventList = () => useItemList("event");

export const useEvent = (id) => useItem("event", id);

export const useDeadlineList = () => useItemList("deadline");

export const useDeadline = (id) => useItem("deadline", id);
