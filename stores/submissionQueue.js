import { isPending } from "@/utils/submissions";
import { isString, isStringOrNull, isTimestamp } from "@/utils/validators";

import { createPersistedStore } from "./createPersistedStore";

const MAX_HISTORY_LENGTH = 100;

const isValidSubmission = ({ id, kind, studentId, submissionStatus, userId, recordedAt }) =>
  [id, kind, studentId, submissionStatus].every(isString) &&
  isStringOrNull(userId) &&
  isTimestamp(recordedAt);

export const useSubmissionQueueStore = createPersistedStore({
  name: "submissionQueue",
  version: 1,
  initialState: {
    /** @type {import("@/utils/submissions").Submission[]} Oldest first. */
    submissions: [],
  },
  isValidState: ({ submissions }) => submissions.every(isValidSubmission),
});

export const getSubmissions = () => useSubmissionQueueStore.getState().submissions;

const setSubmissions = (submissions) => useSubmissionQueueStore.setState({ submissions });

/** Resolves with whether submission was saved. Only pending ones outlast MAX_HISTORY_LENGTH. */
export const addSubmission = (submission) => {
  const submissions = [...getSubmissions(), submission];
  const startIndex = submissions.length - MAX_HISTORY_LENGTH;
  return setSubmissions(
    submissions.filter((other, index) => index >= startIndex || isPending(other)),
  );
};

export const updateSubmission = (id, changes) =>
  setSubmissions(
    getSubmissions().map((submission) =>
      submission.id === id ? { ...submission, ...changes } : submission,
    ),
  );

export const hasPendingSubmissions = ({ submissions }) => submissions.some(isPending);

export const listPendingSubmissions = () => getSubmissions().filter(isPending);

/** Removes the submissions of an account, or of the guest when userId is null. */
export const clearAccountSubmissions = (userId) =>
  setSubmissions(getSubmissions().filter((submission) => submission.userId !== userId));

export const countPendingSubmissions = (userId) =>
  listPendingSubmissions().filter((submission) => submission.userId === userId).length;
