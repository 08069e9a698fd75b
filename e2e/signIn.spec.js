import { readSignInCode, STUDENT_EMAIL } from "./support/api";
import { expect, test } from "./support/fixtures";

test("acceptance 2: an email outside the college domain shows an error and gets no code", async ({
  page,
  server,
  openApp,
}) => {
  await openApp("/sign-in");

  await page.getByLabel("College email").fill("amara@other.example");
  await page.getByRole("button", { name: "Email me a code" }).click();

  await expect(page.getByRole("alert")).toContainText("Use your college email address");
  expect(server.mail).toEqual([]);
});

test("the emailed code signs in and returns to the previous screen", async ({
  page,
  server,
  openApp,
}) => {
  await openApp("/settings");
  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByLabel("College email").fill(STUDENT_EMAIL);
  await page.getByRole("button", { name: "Email me a code" }).click();
  await expect(page.getByText("Check your email")).toBeVisible();

  await page.getByLabel("6-digit code").fill(readSignInCode(server, STUDENT_EMAIL));

  await expect(page.getByRole("button", { name: "Sign out" })).toBeVisible();
});

test("signing out revokes the token", async ({ page, openApp }) => {
  const student = await openApp("/settings", { email: STUDENT_EMAIL });

  await page.getByRole("button", { name: "Sign out" }).click();

  await expect(() => expect(student.get("/me")).rejects.toThrow("401")).toPass();
});
