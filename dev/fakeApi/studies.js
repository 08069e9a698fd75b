import { createResponse } from "./responses";

const EMPTY_PROGRESS = {
  items: [],
  years: [1, 2].map((year) => ({ year, creditsEarned: 0, creditsRequired: 120, percent: 0 })),
};

export const createState = () => ({
  resources: [],
  gradesByStudentId: {},
  gradesSyncedAt: null,
  progressByStudentId: {},
});

export const handlers = {
  "GET /resources": ({ state }) => createResponse({ items: state.resources }),
  "GET /me/grades": ({ state, user }) =>
    createResponse({
      items: state.gradesByStudentId[user.studentId] ?? [],
      syncedAt: user.studentId && state.gradesSyncedAt,
    }),
  "GET /me/progress": ({ state, user }) =>
    createResponse(state.progressByStudentId[user.studentId] ?? EMPTY_PROGRESS),
};
