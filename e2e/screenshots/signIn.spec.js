import { expect, test } from "./fixtures";
import { STUDENT_EMAIL } from "../support/api";

test("sign-in steps", async ({ page, openApp, capture }) => {
  await openApp("/sign-in");
  await expect(page.getByPlaceholder("you@college.example")).toBeVisible();
  await capture("sign-in");
  await page.getByLabel("College email").fill("amara@other.example");
  await page.getByRole("button", { name: "Email me a code" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("sign-in-invalid");
  await page.getByLabel("College email").fill(STUDENT_EMAIL);
  await page.getByRole("button", { name: "Email me a code" }).click();
  await page.getByLabel("6-digit code").fill("4072");
  await capture("sign-in-code");
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("sign-in-code-invalid");
});
