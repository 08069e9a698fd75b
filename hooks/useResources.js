import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { listResources } from "@/services/api/resources";
import { createPublicKey } from "@/services/queryClient";

import { useCachedModule, useModules } from "./useModules";
import { useSearchResults } from "./useSearchResults";

const SEARCH_FIELDS = ["title", "moduleCode", "moduleTitle"];

export const useResources = () =>
  useQuery({ queryKey: createPublicKey("resources"), queryFn: listResources });

const addModuleFields = (resources = [], modules = []) =>
  resources.map((resource) => {
    const module = modules.find(({ id }) => id === resource.moduleId);
    return { ...resource, moduleCode: module?.code, moduleTitle: module?.title };
  });

/** Returns the resources that match every filter. A moduleId that is no longer listed is ignored. */
export const useFilteredResources = (resources, { searchText, type, moduleId }) => {
  const modules = useModules().data;
  const module = useCachedModule(moduleId);
  const documents = useMemo(() => addModuleFields(resources, modules), [resources, modules]);
  return useSearchResults(documents, SEARCH_FIELDS, searchText)
    .filter((resource) => !type || resource.type === type)
    .filter((resource) => !module || resource.moduleId === module.id);
};
