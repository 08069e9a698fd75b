import { validateFeedback } from "@/utils/feedback";

it.each([
  ["9 letters and padding", ` ${"a".repeat(9)} `, "Write at least 10 characters"],
  ["5 emoji", "🥶".repeat(5), "Write at least 10 characters"],
  ["10 letters", "a".repeat(10), null],
  ["1,000 emoji", "🥶".repeat(1000), null],
  ["1,001 letters", "a".repeat(1001), "Keep it to 1,000 characters"],
])("validates the length of %s", (_name, text, expectedError) => {
  expect(validateFeedback({ topic: "Other", text }).text).toBe(expectedError);
});
