import { useMutation } from "@tanstack/react-query";

import { listAttendanceRecords } from "@/services/api/attendance";
import { useSessionStore } from "@/stores/session";
import {
  ATTENDANCE_RECORDS_KEY,
  enqueueSubmission,
  sendSubmission,
} from "@/stores/submissionDelivery";
import { useSubmissionQueueStore } from "@/stores/submissionQueue";
import { mergeHistory } from "@/utils/attendanceHistory";
import { formatCourseName, isAvailableTo, isPending } from "@/utils/submissions";

import { usePersonalQuery, useUserId } from "./queries";
import { useAccount } from "./useAccount";
import { useEventList } from "./useCalendar";

export const RESULT_TIMEOUT_MS = 2000;

/** This phone's submissions, oldest first. After a 401, the account's pending ones stay listed. */
export const useSubmissionList = () => {
  const { userId, expiredUserId } = useSessionStore();
  return useSubmissionQueueStore((queue) => queue.submissions).filter(
    (submission) =>
      isAvailableTo(submission, userId) ||
      (isPending(submission) && submission.userId === expiredUserId),
  );
};

/** Returns the value of fieldName that the current account, or the guest, last submitted. */
export const useLastSubmittedValue = (fieldName) => {
  const userId = useUserId();
  return useSubmissionList().findLast(
    (submission) => submission.userId === userId && submission[fieldName],
  )?.[fieldName];
};

/** Returns this phone's submissions merged with the server's records, and the records' query. */
export const useAttendanceHistory = () => {
  const recordsQuery = usePersonalQuery({
    queryKey: [ATTENDANCE_RECORDS_KEY],
    queryFn: listAttendanceRecords,
  });
  const entries = mergeHistory(useSubmissionList(), {
    records: recordsQuery.data ?? [],
    studentId: useAccount().data?.studentId,
    fetchedAt: recordsQuery.dataUpdatedAt,
  });
  return { entries, recordsQuery };
};

/** Resolves with the new ID when the first attempt ends, or after RESULT_TIMEOUT_MS. */
const createSubmission = async (fields) => {
  const submission = await enqueueSubmission(fields);
  const timeout = new Promise((resolve) => setTimeout(resolve, RESULT_TIMEOUT_MS));
  await Promise.race([sendSubmission(submission), timeout]);
  return submission.id;
};

export const useAttendanceMutation = () =>
  useMutation({
    mutationFn: ({ studentId, course }) =>
      createSubmission({
        kind: "attendance",
        studentId,
        courseId: course.id,
        title: formatCourseName(course),
      }),
  });

export const useCheckInMutation = () => {
  const events = useEventList().data;
  return useMutation({
    mutationFn: ({ studentId, eventId, checkInCode }) =>
      createSubmission({
        kind: "check_in",
        studentId,
        eventId,
        checkInCode,
        title: events?.find((event) => event.id === eventId)?.title,
      }),
  });
};
