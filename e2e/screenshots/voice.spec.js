import { expect, LONG_TITLE, test } from "./fixtures";
import { getOffsetTime, STUDENT_EMAIL } from "../support/api";

test("voice: voting", async ({ page, context, openApp, capture }) => {
  await openApp("/", { email: STUDENT_EMAIL });
  await page.getByRole("button", { name: /Which workshop.*You voted/ }).scrollIntoViewIfNeeded();
  await capture("voice-home");
  await page.getByRole("button", { name: "See all polls" }).click();
  await page.getByRole("radio", { name: "Weekday evenings" }).click();
  await capture("voice-polls");

  const voteButton = page.getByRole("button", { name: "Vote", exact: true });
  await context.setOffline(true);
  await voteButton.click();
  await expect(page.getByRole("alert")).toContainText("Can't reach the server");
  await capture("voice-polls-offline");

  await context.setOffline(false);
  await voteButton.click();
  await expect(page.getByText("87 votes")).toBeVisible();
  await capture("voice-polls-voted");
  await page.getByText("183 votes").scrollIntoViewIfNeeded();
  await capture("voice-polls-closed");
});

test("voice: poll detail", async ({ page, server, openApp, capture }) => {
  await page.route(`${server.url}/votes`, (route) => route.abort());
  await page.route(`${server.url}/polls/*/vote`, (route) =>
    route.fulfill({ status: 409, json: { code: "vote_duplicate", message: "Duplicate vote" } }),
  );
  await openApp();
  await page.getByRole("button", { name: "Which workshop" }).click();
  await expect(page.getByText("Reconnect to vote")).toBeVisible();
  await capture("voice-poll-votes-failed");

  await page.unroute(`${server.url}/votes`);
  await page.getByRole("button", { name: "Retry" }).click();
  await page.getByRole("radio", { name: "Cloud basics" }).click();
  await capture("voice-poll");
  await page.getByRole("button", { name: "Vote", exact: true }).click();
  await expect(page.getByText("Someone has already voted")).toBeVisible();
  await capture("voice-poll-duplicate");
});

test("voice: feedback and long content", async ({ page, context, staff, openApp, capture }) => {
  const poll = await staff.post("/admin/polls", {
    question: LONG_TITLE,
    opensAt: getOffsetTime({ hours: -1 }),
    closesAt: getOffsetTime({ hours: 1 }),
    options: [{ label: LONG_TITLE }, { label: "No" }],
  });
  const sendButton = page.getByRole("button", { name: "Send feedback" });
  await openApp("/voice?tab=feedback");
  await expect(sendButton).toBeVisible();
  await capture("voice-feedback-guest");

  await openApp("/voice?tab=feedback", { email: STUDENT_EMAIL });
  await page.getByLabel("Topic").selectOption("Labs and equipment");
  await page.getByLabel("Your feedback").fill("Too cold");
  await sendButton.click();
  await capture("voice-feedback-invalid");

  await page.getByLabel("Your feedback").fill("Lab 4 is too cold in the mornings.");
  await context.setOffline(true);
  await sendButton.click();
  await expect(page.getByRole("alert")).toContainText("Can't reach the server");
  await capture("voice-feedback-failed");

  await context.setOffline(false);
  const request = page.waitForRequest("**/feedback");
  await sendButton.click();
  await expect(page.getByRole("heading", { name: "Feedback sent" })).toBeVisible();
  await staff.post("/admin/outcomes", {
    youSaid: LONG_TITLE,
    weDid: LONG_TITLE,
    feedbackIds: [(await request).postDataJSON().id],
  });
  await capture("voice-feedback-sent");

  await openApp(`/polls/${poll.id}`);
  await page.getByRole("radio", { name: LONG_TITLE }).click();
  await capture("voice-poll-long");
  await page.getByRole("button", { name: "Vote", exact: true }).click();
  await expect(page.getByText("1 vote", { exact: true })).toBeVisible();
  await openApp("/voice");
  await expect(page.getByText("1 vote", { exact: true })).toBeVisible();
  await capture("voice-polls-long");
  await page.getByRole("tab", { name: "You said, we did" }).click();
  await expect(page.getByText("Your feedback led to this")).toBeVisible();
  await capture("voice-outcomes-long");
});
