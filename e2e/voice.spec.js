import { getOffsetTime, STUDENT_EMAIL } from "./support/api";
import { expect, test } from "./support/fixtures";

const QUESTION = "When should the open lab run?";

const createPoll = (staff) =>
  staff.post("/admin/polls", {
    question: QUESTION,
    opensAt: getOffsetTime({ hours: -1 }),
    closesAt: getOffsetTime({ days: 2 }),
    options: [{ label: "Evenings" }, { label: "Saturdays" }],
  });

/** Polls path until it lists the record, because the server caches a public list for 1 second. */
const waitUntilListed = (client, path, { id }) =>
  expect.poll(async () => (await client.get(path)).items.map((item) => item.id)).toContain(id);

const castVote = async (page, label) => {
  await page.getByRole("radio", { name: label }).click();
  await page.getByRole("button", { name: "Vote", exact: true }).click();
};

test("acceptance 11: a reopened poll shows the vote, with its options disabled", async ({
  page,
  staff,
  openApp,
}) => {
  await waitUntilListed(staff, "/polls", await createPoll(staff));
  await openApp();
  await page.getByRole("button", { name: QUESTION }).click();
  await castVote(page, "Saturdays");
  await expect(page.getByText("1 vote", { exact: true })).toBeVisible();

  await openApp();
  await page.getByRole("button", { name: QUESTION }).click();

  await expect(page.getByRole("radio", { name: "Saturdays, 100%" })).toBeChecked();
  await expect(page.getByRole("radio", { name: "Saturdays" })).toBeDisabled();
  await expect(page.getByRole("radio", { name: "Evenings" })).toBeDisabled();
  await expect(page.getByRole("button", { name: "Vote", exact: true })).toBeHidden();
});

test("a guest cannot vote on a phone where an account voted", async ({ page, staff, openApp }) => {
  await waitUntilListed(staff, "/polls", await createPoll(staff));
  const student = await openApp("/voice", { email: STUDENT_EMAIL });
  await castVote(page, "Saturdays");
  await expect(page.getByText("1 vote", { exact: true })).toBeVisible();
  await student.post("/auth/sign-out");
  await page.reload();

  await castVote(page, "Evenings");

  await expect(page.getByText("Someone has already voted on this phone")).toBeVisible();
  await expect(page.getByRole("radio", { name: "Saturdays" })).not.toBeChecked();
});

test("anonymous feedback is attributed on its phone, and not on the server", async ({
  page,
  staff,
  openApp,
}) => {
  await openApp("/voice?tab=feedback", { email: STUDENT_EMAIL });
  await page.getByLabel("Topic").selectOption("Labs and equipment");
  await page.getByLabel("Your feedback").fill("Lab 4 is too cold in the mornings.");
  await page.getByRole("button", { name: "Send feedback" }).click();
  await expect(page.getByRole("heading", { name: "Feedback sent" })).toBeVisible();
  const [feedback] = (await staff.get("/admin/feedback")).items;

  const outcome = await staff.post("/admin/outcomes", {
    youSaid: "Lab 4 is cold.",
    weDid: "The heating now starts at 07:00.",
    feedbackIds: [feedback.id],
  });
  await waitUntilListed(staff, "/outcomes", outcome);
  await openApp("/voice?tab=outcomes");

  await expect(page.getByText("Your feedback led to this")).toBeVisible();
  expect(feedback).toMatchObject({ anonymous: true, userId: null });
});
