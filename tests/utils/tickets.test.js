import { buildMessage } from "@/tests/factories/tickets";
import { CLOCK } from "@/tests/support/times";
import { buildThreadRows, findBodyError, findSubjectError } from "@/utils/tickets";

it("counts a subject's length in code points", () => {
  expect(findSubjectError("🙂".repeat(200))).toBeNull();
});

it("reports how far a body exceeds its limit", () => {
  expect(findBodyError("a".repeat(20_002))).toBe("Shorten this by 2 characters");
});

it("starts a new day at midnight in college time", () => {
  const messages = ["22:00", "22:30", "23:30"].map((time) =>
    buildMessage({ body: time, sentAt: `2026-07-01T${time}:00Z` }),
  );

  expect(buildThreadRows(messages, null, CLOCK)).toMatchObject([
    { body: "23:30", isFirstOfDay: true },
    { body: "22:30", isFirstOfDay: false },
    { body: "22:00", isFirstOfDay: true },
  ]);
});

it("omits a sending draft that the thread already contains", () => {
  const message = buildMessage();

  expect(buildThreadRows([message], { id: message.id, isSending: true }, CLOCK)).toHaveLength(1);
});
