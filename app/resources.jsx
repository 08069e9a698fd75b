import { useLocalSearchParams } from "expo-router";
import Library from "lucide-react-native/icons/library";
import { useState } from "react";

import Screen from "@/components/navigation/Screen";
import QuerySectionList from "@/components/query/QuerySectionList";
import ResourceFilters from "@/components/resources/ResourceFilters";
import ResourceRow from "@/components/resources/ResourceRow";
import NoMatchesState from "@/components/ui/NoMatchesState";
import StateView from "@/components/ui/StateView";
import { useFilteredResources, useResources } from "@/hooks/useResources";

const EMPTY_FILTERS = { searchText: "", type: null, moduleId: null };

const ResourcesScreen = () => {
  const { moduleId = null } = useLocalSearchParams();
  const [filters, setFilters] = useState({ ...EMPTY_FILTERS, moduleId });
  const query = useResources();
  const resources = useFilteredResources(query.data, filters);
  const isFiltered = resources.length < query.data?.length;
  const heading = { title: isFiltered ? "Results" : "All resources", detail: resources.length };

  const emptyState = isFiltered ? (
    <NoMatchesState
      title="Nothing matches"
      message="Try another word or fewer filters."
      clearLabel="Clear filters"
      onClear={() => setFilters(EMPTY_FILTERS)}
    />
  ) : (
    <StateView
      icon={Library}
      title="No resources yet"
      message="Past papers, course materials and links will appear here."
    />
  );

  return (
    <Screen title="Resources">
      <QuerySectionList
        query={query}
        header={
          query.data?.length > 0 && <ResourceFilters filters={filters} onChange={setFilters} />
        }
        sections={[{ key: "resources", heading, rows: resources }]}
        renderRow={(resource) => <ResourceRow resource={resource} />}
        emptyState={emptyState}
      />
    </Screen>
  );
};

export default ResourcesScreen;
