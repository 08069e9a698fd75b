import { useQuery } from "@tanstack/react-query";

import { listModules } from "@/services/api/modules";
import { createPublicKey } from "@/services/queryClient";

const MODULES_QUERY = { queryKey: createPublicKey("modules"), queryFn: listModules };

export const useModules = () => useQuery(MODULES_QUERY);

/** Returns the cached module with this id, if there is one. It starts no request. */
export const useCachedModule = (id) =>
  useQuery({ ...MODULES_QUERY, enabled: false }).data?.find((module) => module.id === id);

/** The query of one module. It fails with not_found once a fresh list lacks the module. */
export const useModule = (id) => {
  const query = useQuery({ ...MODULES_QUERY, refetchOnMount: "always" });
  const module = useCachedModule(id);
  const isRemoved = !module && query.isSuccess && !query.isFetching;
  return { ...query, data: module, error: isRemoved ? { code: "not_found" } : query.error };
};
