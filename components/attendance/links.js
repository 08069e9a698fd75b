import { router } from "expo-router";

export const getResultPath = (submissionId) => `/attendance/result/${submissionId}`;

export const openResult = (submissionId) => router.push(getResultPath(submissionId));

/** Opens a result from a screen other than the submission's form or scanner. */
export const reopenResult = (submissionId) =>
  router.push(`${getResultPath(submissionId)}?reopened=true`);

export const openHistory = () => router.navigate("/attendance/history");
