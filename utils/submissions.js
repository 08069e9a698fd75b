/**
 * A class attendance or an event check-in that was made on this phone.
 * @typedef {object} Submission
 * @property {string} id
 * @property {"attendance" | "check_in"} kind
 * @property {string | null} userId The account that made it, or null for a guest.
 * @property {string} studentId
 * @property {string} recordedAt
 * @property {string} [courseId]
 * @property {string} [eventId]
 * @property {string} [checkInCode]
 * @property {string} [title] Of the course or event. An event that is not cached has none.
 * @property {"pending" | "accepted" | "rejected"} submissionStatus
 * @property {number} [acceptedAt] Epoch milliseconds, by the phone's clock.
 * @property {string} [rejectionCode] A code of utils/errorMessages.js.
 */

import { DAY_MS, MINUTE_MS } from "./dates";

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const REJECTION_STATUSES = [403, 409, 422];
const DUPLICATE_CODES = ["attendance_duplicate", "check_in_duplicate"];

export const isStudentId = (text) => /^[0-9]{7}$/.test(text);

export const formatCourseName = ({ code, title }) => `${code} ${title}`;

export const isPending = ({ submissionStatus }) => submissionStatus === "pending";

export const isDuplicate = ({ rejectionCode }) => DUPLICATE_CODES.includes(rejectionCode);

/** Returns true for a rejection that leaves the student without a record. */
export const isUnrecorded = (submission) =>
  submission.submissionStatus === "rejected" && !isDuplicate(submission);

export const describeLateRejection = ({ kind }) =>
  `Your saved ${kind === "check_in" ? "check-in" : "attendance"} wasn't recorded.`;

export const createRejectionNotification = (submission) => ({
  id: `rejection-${submission.id}`,
  title: submission.title ?? "Event check-in",
  body: describeLateRejection(submission),
  path: "/attendance/history",
  channelId: "reminders",
});

/** A guest's submission is available to every session, and an account's only to its own. */
export const isAvailableTo = (submission, userId) => [null, userId].includes(submission.userId);

/** Returns the time after which the server refuses a submission that it has not stored. */
export const getExpiryTime = ({ recordedAt }) => Date.parse(recordedAt) + DAY_MS;

/** Returns the rejectionCode for a request's error, or null if the request should be retried. */
export const getRejectionCode = (submission, { status, code, fieldErrors }, now) => {
  if (!REJECTION_STATUSES.includes(status)) return null;
  // A recordedAt that only the server finds too old was taken from a wrong clock.
  const isExpired =
    fieldErrors?.recordedAt?.[0].includes("24 hours before") &&
    now >= getExpiryTime(submission) - MAX_CLOCK_SKEW_MS;
  return isExpired ? "submission_expired" : code;
};

/**
 * Refines submissionStatus for display. A pending submission past its expiry time is
 * "unconfirmed", because the server may have stored it and the response been lost.
 * @returns {"accepted" | "duplicate" | "rejected" | "unauthorized" | "unconfirmed" | "pending"}
 */
export const getDisplayStatus = (submission, userId, { now }) => {
  if (isDuplicate(submission)) return "duplicate";
  if (!isPending(submission)) return submission.submissionStatus;
  if (!isAvailableTo(submission, userId)) return "unauthorized";
  return now > getExpiryTime(submission) ? "unconfirmed" : "pending";
};
