import { randomUUID } from "node:crypto";

export const buildCategories = (overrides) => ({
  urgent: false,
  academic: false,
  events: false,
  exams: false,
  deadlines: false,
  ...overrides,
});

export const buildNotice = (overrides) => ({
  id: randomUUID(),
  category: "exams",
  kind: "announcement",
  title: "Exam timetable is out",
  body: "Check your rooms.",
  itemType: "announcement",
  itemId: randomUUID(),
  ...overrides,
});
