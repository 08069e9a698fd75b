import { sortByTime } from "./collections";
import { formatCourseName } from "./submissions";

const createRecordEntry = ({ courseCode, title, ...record }) => ({
  ...record,
  title: courseCode ? formatCourseName({ code: courseCode, title }) : title,
  submissionStatus: "accepted",
});

/**
 * Merges this phone's submissions with the server's records of studentId, newest first. An
 * accepted submission is omitted if records, fetched after it, no longer have it: staff removed it.
 */
export const mergeHistory = (submissions, { records, studentId, fetchedAt }) => {
  const recordIds = new Set(records.map(({ id }) => id));
  const isSuperseded = (submission) =>
    recordIds.has(submission.id) ||
    (submission.studentId === studentId && submission.acceptedAt < fetchedAt);
  const entries = [
    ...records.map(createRecordEntry),
    ...submissions.filter((submission) => !isSuperseded(submission)),
  ];
  return sortByTime(entries, "recordedAt").reverse();
};
