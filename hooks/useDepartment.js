import { useQuery } from "@tanstack/react-query";

import { getDepartment } from "@/services/api/department";
import { createPublicKey, REFERENCE_DATA_OPTIONS } from "@/services/queryClient";

export const useDepartment = () =>
  useQuery({
    ...REFERENCE_DATA_OPTIONS,
    queryKey: createPublicKey("department"),
    queryFn: getDepartment,
  });
