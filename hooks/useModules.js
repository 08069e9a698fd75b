import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { listModules } from "@/services/api/modules";
import { createPublicKey, REFERENCE_DATA_OPTIONS } from "@/services/queryClient";

import { selectListRecord } from "./selectListRecord";

const MODULES_QUERY = {
  ...REFERENCE_DATA_OPTIONS,
  queryKey: createPublicKey("modules"),
  queryFn: listModules,
};

export const useModules = () => useQuery(MODULES_QUERY);

/** Returns the cached module with this id, if there is one. It starts no request. */
export const useCachedModule = (id) =>
  useQuery({ ...MODULES_QUERY, enabled: false }).data?.find((module) => module.id === id);

export const useModule = (id) =>
  selectListRecord(useQuery({ ...MODULES_QUERY, refetchOnMount: "always" }), id);

/** Adds moduleCode and moduleTitle to items that have a moduleId, so that a search matches them. */
export const useModuleFields = (items) => {
  const modules = useModules().data;
  return useMemo(
    () =>
      items?.map((item) => {
        const module = modules?.find(({ id }) => id === item.moduleId);
        return module ? { ...item, moduleCode: module.code, moduleTitle: module.title } : item;
      }),
    [items, modules],
  );
};
