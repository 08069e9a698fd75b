import { getList, httpClient, requireField } from "./client";

/** @typedef {import("./client").Schemas} Schemas */

const postSubmission = async (path, body, options) =>
  requireField(await httpClient.post(path, body, options), "receivedAt");

/**
 * @param {Schemas["AttendanceRequest"]} body
 * @returns {Promise<Schemas["AttendanceRecord"]>}
 */
export const recordAttendance = ({ id, studentId, courseId, recordedAt }, options) =>
  postSubmission("/attendance", { id, studentId, courseId, recordedAt }, options);

/**
 * @param {Schemas["CheckInRequest"]} body
 * @returns {Promise<Schemas["CheckIn"]>}
 */
export const recordCheckIn = ({ id, studentId, eventId, checkInCode, recordedAt }, options) =>
  postSubmission("/checkins", { id, studentId, eventId, checkInCode, recordedAt }, options);

/** @returns {Promise<Schemas["AttendanceHistoryItem"][]>} */
export const listAttendanceRecords = async () => (await getList("/me/attendance")).items;
