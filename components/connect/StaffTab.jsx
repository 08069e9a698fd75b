import Contact from "lucide-react-native/icons/contact";
import { useState } from "react";

import QueryList from "@/components/query/QueryList";
import NoMatchesState from "@/components/ui/NoMatchesState";
import RowGroup from "@/components/ui/RowGroup";
import SearchField from "@/components/ui/SearchField";
import { useStaffContacts } from "@/hooks/useDirectory";
import { useSearchResults } from "@/hooks/useSearchResults";
import { SEARCH_FIELDS } from "@/utils/search";

import EmptyDirectoryState from "./EmptyDirectoryState";
import StaffRow from "./StaffRow";

const renderContact = (contact) => (
  <RowGroup>
    <StaffRow contact={contact} hasDivider />
  </RowGroup>
);

const StaffTab = () => {
  const query = useStaffContacts();
  const [searchText, setSearchText] = useState("");
  const contacts = useSearchResults(query.data, SEARCH_FIELDS.staff, searchText);

  const emptyState = searchText.trim() ? (
    <NoMatchesState
      title="No one found"
      message="Try another name, role or subject."
      onClear={() => setSearchText("")}
    />
  ) : (
    <EmptyDirectoryState
      icon={Contact}
      title="No staff listed yet"
      message="The department office can put you in touch with anyone."
    />
  );

  return (
    <QueryList
      query={query}
      items={contacts}
      header={
        query.data?.length > 0 && (
          <SearchField label="Search staff" value={searchText} onChangeText={setSearchText} />
        )
      }
      renderItem={renderContact}
      emptyState={emptyState}
    />
  );
};

export default StaffTab;
