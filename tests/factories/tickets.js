import { randomUUID } from "node:crypto";

import { getOffsetTime } from "@/tests/support/times";

export const buildMessage = (overrides) => ({
  id: randomUUID(),
  ticketId: randomUUID(),
  author: "student",
  body: "My account is locked.",
  sentAt: getOffsetTime({ minutes: -49 }),
  attachments: [],
  ...overrides,
});

export const buildTicket = (overrides) => ({
  id: randomUUID(),
  userId: randomUUID(),
  subject: "Lab PC sign-in",
  status: "open",
  hasUnreadReply: false,
  createdAt: getOffsetTime({ minutes: -49 }),
  lastMessageAt: getOffsetTime({ minutes: -49 }),
  messages: [buildMessage()],
  ...overrides,
});

export const buildPickedFile = ({ filename = "error.png", sizeBytes = 2048 } = {}) => ({
  filename,
  sizeBytes,
  // Jest has Node's FormData, which takes a File.
  file: new File([], filename),
});
