import { addSubmission, useSubmissionQueueStore } from "@/stores/submissionQueue";
import { buildSubmission } from "@/tests/factories/attendance";

it.each([
  ["drops", "accepted", false],
  ["keeps", "pending", true],
])("%s an old %s submission behind 100 newer ones", async (_verb, submissionStatus, isExpected) => {
  const oldestSubmission = buildSubmission({ submissionStatus });
  const newerSubmissions = Array.from({ length: 99 }, () =>
    buildSubmission({ submissionStatus: "accepted" }),
  );
  await useSubmissionQueueStore.setState({ submissions: [oldestSubmission, ...newerSubmissions] });

  await addSubmission(buildSubmission());

  expect(useSubmissionQueueStore.getState().submissions.includes(oldestSubmission)).toBe(
    isExpected,
  );
});
