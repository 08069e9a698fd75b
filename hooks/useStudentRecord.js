import { getGrades, getProgress } from "@/services/api/studentRecord";

import { usePersonalQuery } from "./queries";
import { useAccount } from "./useAccount";

/**
 * A query that stays in memory, and is disabled until the account is linked. Its key includes
 * studentId, so a corrected link never shows the previous student's record.
 */
const useStudentRecordQuery = (recordName, queryFn) => {
  const studentId = useAccount().data?.studentId;
  return usePersonalQuery({
    queryKey: [recordName, studentId],
    queryFn,
    enabled: Boolean(studentId),
    refetchOnMount: "always",
  });
};

export const useGrades = () => useStudentRecordQuery("grades", getGrades);

export const useProgress = () => useStudentRecordQuery("progress", getProgress);

export const useLatestGrade = () => useGrades().data?.items[0];
