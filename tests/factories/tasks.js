import { randomUUID } from "node:crypto";

import { getOffsetTime } from "@/tests/support/times";

export const buildTask = (overrides) => ({
  id: randomUUID(),
  title: "Update my CV",
  notes: null,
  dueAt: null,
  source: "personal",
  done: false,
  deleted: false,
  updatedAt: getOffsetTime({ days: -1 }),
  ...overrides,
});
