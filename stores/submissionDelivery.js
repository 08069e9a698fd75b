import { uuid } from "expo-modules-core";

import { createGuestOptions, recordAttendance, recordCheckIn } from "@/services/api/attendance";
import { createPersonalKey, queryClient } from "@/services/queryClient";
import { getBackoffDelayMs, getRejectionCode, isAvailableTo } from "@/utils/submissions";

import { useSessionStore } from "./session";
import { addSubmission, listPendingSubmissions, updateSubmission } from "./submissionQueue";

export const ATTENDANCE_RECORDS_KEY = "attendanceRecords";

/**
 * The latest attempt of each pending submission. isBlocking is true while its request is in
 * flight, and until its Retry-After has elapsed.
 * @type {Map<string, { attemptCount: number, isBlocking: boolean, retryTimer?: number }>}
 */
const attemptsById = new Map();

const refreshAttendanceRecords = async () => {
  const queryKey = createPersonalKey(useSessionStore.getState().userId, ATTENDANCE_RECORDS_KEY);
  // Invalidation alone reuses a first request in flight, whose response may lack the new record.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
};

const acceptSubmission = (submission, record) => {
  attemptsById.delete(submission.id);
  updateSubmission(submission.id, {
    submissionStatus: "accepted",
    acceptedAt: Date.now(),
    rejectionCode: undefined,
    title: record.eventTitle ?? submission.title,
  });
  refreshAttendanceRecords();
};

const rejectSubmission = ({ id }, rejectionCode) => {
  attemptsById.delete(id);
  updateSubmission(id, { submissionStatus: "rejected", rejectionCode });
};

const scheduleRetry = (submission, attempt, retryAfterSeconds) => {
  attempt.isBlocking = Boolean(retryAfterSeconds);
  const delayMs = retryAfterSeconds
    ? retryAfterSeconds * 1000
    : getBackoffDelayMs(attempt.attemptCount);
  attempt.retryTimer = setTimeout(() => {
    attempt.isBlocking = false;
    if (listPendingSubmissions().some(({ id }) => id === submission.id)) sendSubmission(submission);
  }, delayMs);
};

/** Makes one attempt with the credentials of the submission's owner. It never rejects. */
export const sendSubmission = async (submission) => {
  const { userId, deviceId } = useSessionStore.getState();
  const previousAttempt = attemptsById.get(submission.id);
  if (previousAttempt?.isBlocking || !isAvailableTo(submission, userId)) return;

  clearTimeout(previousAttempt?.retryTimer);
  const attempt = { attemptCount: (previousAttempt?.attemptCount ?? 0) + 1, isBlocking: true };
  attemptsById.set(submission.id, attempt);

  const sendRequest = submission.kind === "check_in" ? recordCheckIn : recordAttendance;
  const options = submission.userId === null ? createGuestOptions(deviceId) : {};
  try {
    acceptSubmission(submission, await sendRequest(submission, options));
  } catch (error) {
    const rejectionCode = getRejectionCode(submission, error, Date.now());
    if (rejectionCode) rejectSubmission(submission, rejectionCode);
    else scheduleRetry(submission, attempt, error.retryAfterSeconds);
  }
};

/**
 * Timestamps and saves a submission, and resolves with it. One that cannot be saved would not
 * survive a restart, so it is marked rejected; sendSubmission can still get it accepted.
 */
export const enqueueSubmission = async (fields) => {
  const submission = {
    ...fields,
    id: uuid.v4(),
    userId: useSessionStore.getState().userId,
    recordedAt: new Date().toISOString(),
    submissionStatus: "pending",
  };
  const isSaved = await addSubmission(submission);
  if (!isSaved) rejectSubmission(submission, "submission_not_saved");
  return submission;
};

/** Sends the pending submissions concurrently, so that a stalled request delays no other. */
export const flushSubmissionQueue = () => Promise.all(listPendingSubmissions().map(sendSubmission));

export const cancelSubmissionRetries = () => {
  for (const { retryTimer } of attemptsById.values()) clearTimeout(retryTimer);
  attemptsById.clear();
};
