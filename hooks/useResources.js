import { useQuery } from "@tanstack/react-query";

import { listResources } from "@/services/api/resources";
import { createPublicKey } from "@/services/queryClient";

export const useResources = () =>
  useQuery({ queryKey: createPublicKey("resources"), queryFn: listResources });
