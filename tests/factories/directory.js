import { randomUUID } from "node:crypto";

export const buildClub = (overrides) => ({
  id: randomUUID(),
  name: "Code Club",
  description: "Bring a side project.",
  meetingInfo: "Tuesdays 16:30, Lab 1",
  ...overrides,
});

export const buildStaffContact = (overrides) => ({
  id: randomUUID(),
  name: "Helen Brandt",
  role: "Head of Computer Studies",
  email: "h.brandt@college.example",
  officeHours: "Tuesday 14:00–16:00",
  ...overrides,
});

export const buildFaq = (overrides) => ({
  id: randomUUID(),
  question: "Do I need to sign in?",
  answer: "Only for grades, progress, tasks and tickets.",
  position: 1,
  ...overrides,
});
