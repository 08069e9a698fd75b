import { useEffect } from "react";

import { subscribeToResume } from "@/services/network";
import { cancelSubmissionRetries, flushSubmissionQueue } from "@/stores/submissionDelivery";

import { useUserId } from "./queries";
import { useCourseList } from "./useCourses";

/** Flushes the queue at launch, sign-in and resume, and caches the courses for offline use. */
export const useSubmissionSync = () => {
  const userId = useUserId();
  useCourseList();

  useEffect(() => {
    flushSubmissionQueue();
    return subscribeToResume(flushSubmissionQueue);
  }, [userId]);

  useEffect(() => cancelSubmissionRetries, []);
};
