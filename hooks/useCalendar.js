import { useQuery } from "@tanstack/react-query";

import { getDeadline, listDeadlines } from "@/services/api/deadlines";
import { getEvent, listEvents } from "@/services/api/events";
import { createPublicKey } from "@/services/queryClient";

import { useRecordQuery } from "./queries";

const EVENTS_KEY = createPublicKey("events");
const DEADLINES_KEY = createPublicKey("deadlines");

export const useEventList = () => useQuery({ queryKey: EVENTS_KEY, queryFn: listEvents });

export const useEvent = (id) => useRecordQuery({ listKey: EVENTS_KEY, id, getRecord: getEvent });

export const useDeadlineList = () => useQuery({ queryKey: DEADLINES_KEY, queryFn: listDeadlines });

export const useDeadline = (id) =>
  useRecordQuery({ listKey: DEADLINES_KEY, id, getRecord: getDeadline });
