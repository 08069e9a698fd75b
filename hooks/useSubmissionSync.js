import { useEffect } from "react";

import { subscribeToResume } from "@/services/network";
import { cancelSubmissionRetries, flushSubmissionQueue } from "@/stores/submissionDelivery";

import { useUserId } from "./queries";
import { useCourseList } from "./useCourses";
import { useRejectionToast } from "./useRejectionToast";

/** Flushes the queue at launch, sign-in and resume, and caches the courses for offline use. */
export const useSubmissionSync = () => {
  const userId = useUserId();
  useCourseList();
  useRejectionToast();

  useEffect(() => {
    flushSubmissionQueue();
    return subscribeToResume(flushSubmissionQueue);
  }, [userId]);

  useEffect(() => cancelSubmissionRetries, []);
};
