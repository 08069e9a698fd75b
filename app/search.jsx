import Search from "lucide-react-native/icons/search";
import { useDeferredValue, useState } from "react";

import DeadlineRow from "@/components/calendar/DeadlineRow";
import EventRow from "@/components/calendar/EventRow";
import ClubRow from "@/components/connect/ClubRow";
import FaqRow from "@/components/connect/FaqRow";
import StaffRow from "@/components/connect/StaffRow";
import Screen from "@/components/navigation/Screen";
import AnnouncementRow from "@/components/news/AnnouncementRow";
import QuerySectionList from "@/components/query/QuerySectionList";
import ResourceRow from "@/components/resources/ResourceRow";
import ModuleRow from "@/components/studies/ModuleRow";
import NoMatchesState from "@/components/ui/NoMatchesState";
import SearchField from "@/components/ui/SearchField";
import StateView from "@/components/ui/StateView";
import { combineQueries } from "@/hooks/queries";
import { useGlobalSearch } from "@/hooks/useGlobalSearch";

const MIN_SEARCH_LENGTH = 2;

const SECTIONS = {
  deadlines: { title: "Deadlines", renderRow: (deadline) => <DeadlineRow deadline={deadline} /> },
  events: { title: "Events", renderRow: (event) => <EventRow event={event} /> },
  modules: { title: "Modules", renderRow: (module) => <ModuleRow module={module} /> },
  staff: { title: "Staff", renderRow: (contact) => <StaffRow contact={contact} /> },
  announcements: {
    title: "News",
    renderRow: (announcement) => <AnnouncementRow announcement={announcement} />,
  },
  resources: { title: "Resources", renderRow: (resource) => <ResourceRow resource={resource} /> },
  clubs: { title: "Clubs", renderRow: (club) => <ClubRow club={club} /> },
  faqs: { title: "Help", renderRow: (faq) => <FaqRow faq={faq} /> },
};

const createSection = ({ name, matches }) => ({
  heading: { title: SECTIONS[name].title, detail: String(matches.length) },
  rows: matches,
  renderRow: SECTIONS[name].renderRow,
});

/** Combines the lists that are cached, so that one missing list does not block the others. */
const combineSourceQueries = (sources) => {
  const queries = sources.map(({ query }) => query);
  const cachedQueries = queries.filter(({ data }) => data !== undefined);
  const { data, dataUpdatedAt } = combineQueries(
    cachedQueries.length > 0 ? cachedQueries : queries,
  );
  return { ...combineQueries(queries), data, dataUpdatedAt };
};

const SearchScreen = () => {
  const [inputText, setInputText] = useState("");
  const deferredText = useDeferredValue(inputText).trim();
  const searchText = deferredText.length >= MIN_SEARCH_LENGTH ? deferredText : "";
  const sources = useGlobalSearch(searchText);

  const emptyState = searchText ? (
    <NoMatchesState
      title="No matches"
      message={`Nothing matches “${searchText}”. Try another word.`}
      onClear={() => setInputText("")}
    />
  ) : (
    <StateView
      icon={Search}
      title="Find anything"
      message="Search news, events, deadlines, modules, resources, clubs, staff and help. It works offline too."
    />
  );

  return (
    <Screen title="Search">
      <QuerySectionList
        query={combineSourceQueries(sources)}
        header={
          <SearchField
            label="Search Homerow"
            value={inputText}
            onChangeText={setInputText}
            autoFocus
          />
        }
        sections={searchText ? sources.map(createSection) : []}
        emptyState={emptyState}
      />
    </Screen>
  );
};

export default SearchScreen;
