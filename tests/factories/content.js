import { randomUUID } from "node:crypto";

import { getOffsetTime } from "@/tests/support/times";
import { HOUR_MS } from "@/utils/dates";

export const buildUser = (overrides) => ({
  id: randomUUID(),
  email: "a.okafor@college.example",
  studentId: "1234567",
  displayName: "Amara Okafor",
  programmeYear: 1,
  isStaff: false,
  createdAt: getOffsetTime({ days: -100 }),
  ...overrides,
});

export const buildAnnouncement = (overrides) => ({
  id: randomUUID(),
  title: "Choose your project",
  body: "Rank your top three.",
  category: "academic",
  publishedAt: getOffsetTime({ hours: -2 }),
  pinned: false,
  attachmentUrl: null,
  ...overrides,
});

export const buildEvent = ({ startAt = getOffsetTime({ days: 2 }), ...overrides } = {}) => {
  const endAt = overrides.endAt ?? new Date(Date.parse(startAt) + 2 * HOUR_MS).toISOString();
  return {
    id: randomUUID(),
    title: "Tech careers fair",
    description: "Meet local employers.",
    venue: "Main Hall",
    startAt,
    endAt,
    checkInOpensAt: startAt,
    checkInClosesAt: endAt,
    previousStartAt: null,
    previousVenue: null,
    ...overrides,
  };
};

export const buildDeadline = (overrides) => ({
  id: randomUUID(),
  title: "Database design report",
  details: "Hand in one PDF.",
  moduleId: null,
  dueAt: getOffsetTime({ days: 2 }),
  previousDueAt: null,
  ...overrides,
});

export const buildModule = (overrides) => ({
  id: randomUUID(),
  code: "CS104",
  title: "Database Design",
  year: 1,
  term: 2,
  credits: 20,
  description: "Design and query relational databases.",
  outcomes: ["Normalise a schema"],
  ...overrides,
});
