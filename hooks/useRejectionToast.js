import { usePathname } from "expo-router";
import { useEffect } from "react";

import { getResultPath, reopenResult } from "@/components/attendance/links";
import { useSubmissionQueueStore } from "@/stores/submissionQueue";
import { showToast } from "@/stores/toast";
import { describeLateRejection, isUnrecorded } from "@/utils/submissions";

import { RESULT_TIMEOUT_MS } from "./useSubmissions";

const isLateRejection = (submission) =>
  isUnrecorded(submission) &&
  // The difference is negative once a clock that was ahead has been corrected.
  Math.abs(Date.now() - Date.parse(submission.recordedAt)) > RESULT_TIMEOUT_MS;

/** Reports a rejection that arrives after the student has left the submission's result. */
export const useRejectionToast = () => {
  const pathname = usePathname();
  useEffect(
    () =>
      useSubmissionQueueStore.subscribe((queue, previousQueue) => {
        const submission = queue.submissions
          .filter((candidate) => !previousQueue.submissions.includes(candidate))
          .find(isLateRejection);
        if (!submission || pathname === getResultPath(submission.id)) return;
        showToast(describeLateRejection(submission), {
          label: "See why",
          onPress: () => reopenResult(submission.id),
        });
      }),
    [pathname],
  );
};
