import { fillForm, followLink, pressButton, signInToConsole } from "./support/console";
import { expect, test } from "./support/consoleFixtures";

test.beforeEach(async ({ consolePage }) => {
  await followLink(consolePage, "Post news");
  await consolePage.waitForLoadState();
  await fillForm(consolePage, { Headline: "Results", Message: "Out now.", Category: "Exams" });
});

test("leaving the page asks first", async ({ consolePage }) => {
  const dismissal = consolePage.waitForEvent("dialog").then((dialog) => dialog.dismiss());

  await consolePage.getByRole("link", { name: "Cancel" }).click({ noWaitAfter: true });
  await dismissal;

  await expect(consolePage.getByLabel("Headline")).toHaveValue("Results");
});

test("an incomplete publication time does not publish now", async ({ consolePage }) => {
  await consolePage.getByLabel("Publish at").pressSequentially("0101");

  await pressButton(consolePage, "Post news");

  await expect(consolePage.getByLabel("Publish at")).toBeFocused();
});

test("a draft can be resubmitted after signing in again", async ({ consolePage, server }) => {
  const otherTab = await consolePage.context().newPage();
  await otherTab.goto(`${server.url}/console`);
  await pressButton(otherTab, "Sign out");
  await pressButton(consolePage, "Post news");
  await expect(consolePage.getByRole("heading", { name: "You were signed out" })).toBeVisible();

  await signInToConsole(otherTab, server);
  await consolePage.reload();

  await expect(consolePage.getByRole("link", { name: "Results" })).toBeVisible();
});

test("a double click sends one request", async ({ consolePage }) => {
  const methods = [];
  consolePage.on("request", (request) => methods.push(request.method()));

  await consolePage.getByRole("button", { name: "Post news" }).dblclick();

  await expect(consolePage.getByRole("link", { name: "Results" })).toBeVisible();
  expect(methods.filter((method) => method === "POST")).toHaveLength(1);
});

test("submitting again after Back asks before adding a second post", async ({ consolePage }) => {
  await pressButton(consolePage, "Post news");
  await expect(consolePage.getByText("Saved.")).toBeVisible();
  await consolePage.goBack();
  await fillForm(consolePage, { Headline: "Exam results" });

  await pressButton(consolePage, "Post news");

  await expect(consolePage.getByRole("dialog", { name: "Add another post?" })).toBeVisible();
});

test("a corrected form is submitted without a confirmation", async ({ consolePage }) => {
  await fillForm(consolePage, { Link: "results" });
  await pressButton(consolePage, "Post news");
  await expect(consolePage.getByText("Nothing was saved.")).toBeVisible();
  await consolePage.waitForLoadState();

  await fillForm(consolePage, { Link: "" });
  await pressButton(consolePage, "Post news");

  await expect(consolePage.getByRole("link", { name: "Results" })).toBeVisible();
});

test("stopping a submission enables its button again", async ({ consolePage }) => {
  const button = consolePage.getByRole("button", { name: "Post news" });
  const cdpSession = await consolePage.context().newCDPSession(consolePage);
  await consolePage.route("**/news/new/", () => cdpSession.send("Page.stopLoading"));

  await Promise.all([consolePage.waitForEvent("requestfailed"), button.click()]);

  await expect(button).not.toHaveAttribute("aria-busy");
});
