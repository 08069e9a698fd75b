import { randomUUID } from "node:crypto";

import { getOffsetTime } from "@/tests/support/times";

export const buildCourse = (overrides) => ({
  id: randomUUID(),
  code: "CS104",
  title: "Database Design",
  ...overrides,
});

export const buildAttendanceRecord = ({
  recordedAt = getOffsetTime({ days: -3 }),
  ...overrides
} = {}) => ({
  id: randomUUID(),
  studentId: "1234567",
  courseId: randomUUID(),
  courseCode: "CS105",
  courseTitle: "Computer Networks",
  sessionDate: recordedAt.slice(0, 10),
  recordedAt,
  receivedAt: recordedAt,
  verified: true,
  ...overrides,
});

export const buildSubmission = (overrides) => ({
  id: randomUUID(),
  kind: "attendance",
  userId: null,
  studentId: "1234567",
  courseId: randomUUID(),
  title: "CS104 Database Design",
  recordedAt: getOffsetTime({}),
  submissionStatus: "pending",
  ...overrides,
});
