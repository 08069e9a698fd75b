import { useQuery } from "@tanstack/react-query";

import { getDepartment } from "@/services/api/department";
import { createPublicKey } from "@/services/queryClient";

export const useDepartment = () =>
  useQuery({ queryKey: createPublicKey("department"), queryFn: getDepartment });
