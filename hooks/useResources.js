import { useQuery } from "@tanstack/react-query";

import { listResources } from "@/services/api/resources";
import { createPublicKey } from "@/services/queryClient";
import { SEARCH_FIELDS } from "@/utils/search";

import { useCachedModule, useModuleFields } from "./useModules";
import { useSearchResults } from "./useSearchResults";

export const RESOURCES_QUERY = { queryKey: createPublicKey("resources"), queryFn: listResources };

export const useResources = () => useQuery(RESOURCES_QUERY);

/** Returns the resources that match every filter. A moduleId that is no longer listed is ignored. */
export const useFilteredResources = (resources, { searchText, type, moduleId }) => {
  const module = useCachedModule(moduleId);
  return useSearchResults(useModuleFields(resources), SEARCH_FIELDS.resources, searchText)
    .filter((resource) => !type || resource.type === type)
    .filter((resource) => !module || resource.moduleId === module.id);
};
