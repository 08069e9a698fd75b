import { useEffect } from "react";

import { subscribeToResume } from "@/services/network";
import { cancelSubmissionRetries, flushSubmissionQueue } from "@/stores/submissionDelivery";

import { useUserId } from "./queries";
import { useRejectionToast } from "./useRejectionToast";

/** Flushes the queue at launch, sign-in and resume. */
export const useSubmissionSync = () => {
  const userId = useUserId();
  useRejectionToast();

  useEffect(() => {
    flushSubmissionQueue();
    return subscribeToResume(flushSubmissionQueue);
  }, [userId]);

  useEffect(() => cancelSubmissionRetries, []);
};
