import { useQuery } from "@tanstack/react-query";

import { listCourses } from "@/services/api/courses";
import { createPublicKey, REFERENCE_DATA_OPTIONS } from "@/services/queryClient";

export const COURSES_QUERY = {
  ...REFERENCE_DATA_OPTIONS,
  queryKey: createPublicKey("courses"),
  queryFn: listCourses,
};

export const useCourseList = () => useQuery(COURSES_QUERY);
