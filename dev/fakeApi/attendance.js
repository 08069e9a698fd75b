import { getCheckInStatus } from "@/utils/calendarItems";

import { createErrorResponse, createResponse } from "./responses";

const WINDOW_ERROR_CODES = { upcoming: "check_in_not_open", closed: "check_in_closed" };

export const createState = () => ({
  courses: [],
  checkInCodesByEventId: new Map(),
  attendanceRecords: [],
  checkIns: [],
});

const storeRecord = (records, record, { uniqueFields, duplicateCode }) => {
  const duplicate = records.find((other) =>
    uniqueFields.every((name) => other[name] === record[name]),
  );
  if (duplicate?.id === record.id) return createResponse(duplicate);
  if (duplicate) return createErrorResponse(409, duplicateCode);
  records.push(record);
  return createResponse(record, 201);
};

const createCommonFields = ({ id, studentId }, user) => ({
  id,
  studentId,
  receivedAt: new Date().toISOString(),
  verified: user?.studentId === studentId,
});

const createHistoryItem = (record) => ({
  id: record.id,
  kind: record.eventId ? "check_in" : "attendance",
  title: record.eventTitle ?? record.courseTitle,
  courseCode: record.courseCode ?? null,
  courseId: record.courseId ?? null,
  eventId: record.eventId ?? null,
  recordedAt: record.checkedInAt ?? record.recordedAt,
  verified: record.verified,
  addedByStaff: Boolean(record.addedByStaff),
});

export const handlers = {
  "GET /courses": ({ state }) => createResponse({ items: state.courses }),
  "POST /attendance": ({ state, body, user }) => {
    const course = state.courses.find(({ id }) => id === body.courseId);
    if (!course) return createErrorResponse(422, "course_unknown");
    const record = {
      ...createCommonFields(body, user),
      courseId: course.id,
      courseCode: course.code,
      courseTitle: course.title,
      sessionDate: body.recordedAt.slice(0, 10),
      recordedAt: body.recordedAt,
    };
    return storeRecord(state.attendanceRecords, record, {
      uniqueFields: ["studentId", "courseId", "sessionDate"],
      duplicateCode: "attendance_duplicate",
    });
  },
  "POST /checkins": ({ state, body, user }) => {
    const event = state.events.find(({ id }) => id === body.eventId);
    if (!event || state.checkInCodesByEventId.get(event.id) !== body.checkInCode)
      return createErrorResponse(422, "check_in_code_unknown");
    const checkInStatus = getCheckInStatus(event, { now: Date.parse(body.recordedAt) });
    if (checkInStatus !== "open")
      return createErrorResponse(403, WINDOW_ERROR_CODES[checkInStatus]);
    const record = {
      ...createCommonFields(body, user),
      eventId: event.id,
      eventTitle: event.title,
      eventVenue: event.venue,
      checkedInAt: body.recordedAt,
    };
    return storeRecord(state.checkIns, record, {
      uniqueFields: ["studentId", "eventId"],
      duplicateCode: "check_in_duplicate",
    });
  },
  "GET /me/attendance": ({ state, user }) =>
    createResponse({
      items: [...state.attendanceRecords, ...state.checkIns]
        .filter(({ studentId }) => studentId === user.studentId)
        .map(createHistoryItem),
    }),
};
