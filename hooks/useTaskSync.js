import { useEffect } from "react";

import { subscribeToResume } from "@/services/network";
import { useSessionStore } from "@/stores/session";
import {
  listPendingTaskEdits,
  pruneTaskEdits,
  sendTaskEdit,
  useTaskEditStore,
} from "@/stores/taskEdits";
import { getRetryDelayMs } from "@/utils/retry";

import { useUserId } from "./queries";
import { getCachedTaskList } from "./useTasks";

/** Sends the signed-in account's pending edits, one at a time. Returns a function that stops it. */
const startTaskSync = () => {
  let isSending = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer;

  const sendNextEdit = () => {
    const edits = listPendingTaskEdits(useSessionStore.getState().userId);
    if (isSending || isStopped || edits.length === 0) return;
    clearTimeout(retryTimer);
    isSending = true;
    // The index advances with each failure, so an edit that always gets a 5xx blocks no other.
    sendTaskEdit(edits[failureCount % edits.length]).then(handleResponse, handleFailure);
  };

  const handleResponse = () => {
    isSending = false;
    failureCount = 0;
    sendNextEdit();
  };

  const handleFailure = (error) => {
    isSending = false;
    failureCount += 1;
    retryTimer = setTimeout(sendNextEdit, getRetryDelayMs(error, failureCount));
  };

  const unsubscribeFunctions = [
    useTaskEditStore.subscribe(sendNextEdit),
    useSessionStore.subscribe(sendNextEdit),
    subscribeToResume(sendNextEdit),
  ];
  sendNextEdit();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
};

export const useTaskSync = () => {
  const userId = useUserId();

  // No list response has arrived for userId yet, so the cached list is the one in storage.
  useEffect(() => {
    pruneTaskEdits(userId, getCachedTaskList(userId));
  }, [userId]);

  useEffect(() => startTaskSync(), []);
};
