import { router } from "expo-router";

export const getResultPath = (submissionId) => `/attendance/result/${submissionId}`;

export const openResult = (submissionId) => router.push(getResultPath(submissionId));

export const openHistory = () => router.navigate("/attendance/history");
