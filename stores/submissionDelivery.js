import { uuid } from "expo-modules-core";

import { recordAttendance, recordCheckIn } from "@/services/api/attendance";
import { createGuestOptions } from "@/services/api/client";
import { createPersonalKey, refreshQueries } from "@/services/queryClient";
import { getRetryDelayMs } from "@/utils/retry";
import { getRejectionCode, isAvailableTo } from "@/utils/submissions";

import { useSessionStore } from "./session";
import { addSubmission, listPendingSubmissions, updateSubmission } from "./submissionQueue";

export const ATTENDANCE_RECORDS_KEY = "attendanceRecords";

/**
 * The latest attempt of each pending submission. isBlocking is true while its request is in
 * flight, and until its Retry-After has elapsed.
 * @type {Map<string, { attemptCount, isBlocking, request: Promise<void>, retryTimer? }>}
 */
const attemptsById = new Map();

const acceptSubmission = (submission, record) => {
  attemptsById.delete(submission.id);
  updateSubmission(submission.id, {
    submissionStatus: "accepted",
    acceptedAt: Date.now(),
    rejectionCode: undefined,
    title: record.eventTitle ?? submission.title,
  });
  refreshQueries(createPersonalKey(useSessionStore.getState().userId, ATTENDANCE_RECORDS_KEY));
};

const rejectSubmission = ({ id }, rejectionCode) => {
  attemptsById.delete(id);
  updateSubmission(id, { submissionStatus: "rejected", rejectionCode });
};

const scheduleRetry = (submission, attempt, error) => {
  attempt.isBlocking = Boolean(error.retryAfterSeconds);
  const delayMs = getRetryDelayMs(error, attempt.attemptCount);
  attempt.retryTimer = setTimeout(() => {
    attempt.isBlocking = false;
    if (listPendingSubmissions().some(({ id }) => id === submission.id)) sendSubmission(submission);
  }, delayMs);
};

const runAttempt = async (submission, attempt) => {
  const sendRequest = submission.kind === "check_in" ? recordCheckIn : recordAttendance;
  const { deviceId } = useSessionStore.getState();
  const options = submission.userId === null ? createGuestOptions(deviceId) : {};
  try {
    acceptSubmission(submission, await sendRequest(submission, options));
  } catch (error) {
    const rejectionCode = getRejectionCode(submission, error, Date.now());
    if (rejectionCode) rejectSubmission(submission, rejectionCode);
    else scheduleRetry(submission, attempt, error);
  }
};

/** Makes one attempt with the owner's credentials, or awaits the one in flight. It never rejects. */
export const sendSubmission = async (submission) => {
  if (!isAvailableTo(submission, useSessionStore.getState().userId)) return;
  let attempt = attemptsById.get(submission.id);
  if (!attempt?.isBlocking) {
    clearTimeout(attempt?.retryTimer);
    attempt = { attemptCount: (attempt?.attemptCount ?? 0) + 1, isBlocking: true };
    attemptsById.set(submission.id, attempt);
    attempt.request = runAttempt(submission, attempt);
  }
  await attempt.request;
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
