import { useQuery } from "@tanstack/react-query";

import { listCourses } from "@/services/api/courses";
import { createPublicKey } from "@/services/queryClient";

export const useCourseList = () =>
  useQuery({ queryKey: createPublicKey("courses"), queryFn: listCourses });
