import { randomUUID } from "node:crypto";

import { getOffsetTime } from "@/tests/support/times";

const createModuleReference = ({ id, code, title }) => ({
  moduleId: id,
  moduleCode: code,
  moduleTitle: title,
});

export const buildResource = (overrides) => ({
  id: randomUUID(),
  title: "Summer exam paper",
  type: "past_paper",
  moduleId: null,
  url: "https://college.example/summer.pdf",
  ...overrides,
});

export const buildGrade = (module, overrides) => ({
  ...createModuleReference(module),
  id: randomUUID(),
  assessment: "SQL class test",
  score: 74,
  letter: "A",
  releasedAt: getOffsetTime({ days: -3 }),
  syncedAt: getOffsetTime({ hours: -1 }),
  ...overrides,
});

export const buildModuleProgress = (module, overrides) => ({
  ...createModuleReference(module),
  year: module.year,
  term: module.term,
  credits: module.credits,
  status: "in_progress",
  creditsEarned: 0,
  ...overrides,
});

export const buildProgress = (items) => ({
  items,
  years: [
    { year: 1, creditsEarned: 60, creditsRequired: 120, percent: 50 },
    { year: 2, creditsEarned: 0, creditsRequired: 120, percent: 0 },
  ],
});
