import { SEARCH_FIELDS } from "@/utils/search";

import { useAnnouncementList } from "./useAnnouncements";
import { useDeadlineList, useEventList } from "./useCalendar";
import { useClubs, useFaqs, useStaffContacts } from "./useDirectory";
import { useModuleFields, useModules } from "./useModules";
import { useResources } from "./useResources";
import { useSearchResults } from "./useSearchResults";

const useSource = (name, query, searchText) => ({
  name,
  query,
  matches: useSearchResults(useModuleFields(query.data), SEARCH_FIELDS[name], searchText),
});

/** Searches every cached public list. Returns [{ name, query, matches }] in display order. */
export const useGlobalSearch = (searchText) => [
  useSource("deadlines", useDeadlineList(), searchText),
  useSource("events", useEventList(), searchText),
  useSource("modules", useModules(), searchText),
  useSource("staff", useStaffContacts(), searchText),
  useSource("announcements", useAnnouncementList(), searchText),
  useSource("resources", useResources(), searchText),
  useSource("clubs", useClubs(), searchText),
  useSource("faqs", useFaqs(), searchText),
];
