import { expect, LONG_TITLE, test } from "./fixtures";

test("connect: club, search and answer", async ({ page, openApp, capture }) => {
  await openApp("/connect?tab=staff");
  await page.getByRole("searchbox").fill("astronomy");
  await expect(page.getByText("No one found")).toBeVisible();
  await capture("connect-staff-no-match");

  await page.getByRole("tab", { name: "Help" }).click();
  await page.getByRole("button", { name: "Why hasn't my sign-in code arrived?" }).click();
  await capture("connect-help-expanded");

  await page.getByRole("tab", { name: "Clubs" }).click();
  await page.getByRole("button", { name: "Cyber Security Society" }).click();
  await expect(page.getByRole("heading", { name: "About" })).toBeVisible();
  await capture("connect-club");

  await openApp("/clubs/unknown");
  await expect(page.getByText("This was removed")).toBeVisible();
  await capture("connect-club-removed");
});

test("connect: long content", async ({ page, staff, openApp, capture }) => {
  const text = LONG_TITLE;
  await staff.post("/admin/clubs", { name: text, description: text, meetingInfo: text });
  await staff.post("/admin/faqs", { question: text, answer: text, position: 0 });
  await staff.post("/admin/staff", {
    name: text,
    role: text,
    email: "symposium@college.example",
    officeHours: text,
  });

  await openApp("/connect?tab=staff");
  await page.getByRole("button", { name: `Email ${text}` }).scrollIntoViewIfNeeded();
  await capture("connect-staff-long");

  await page.getByRole("tab", { name: "Help" }).click();
  await page.getByRole("button", { name: text, exact: true }).click();
  await capture("connect-help-long");

  await page.getByRole("tab", { name: "Clubs" }).click();
  await expect(page.getByText("Clubs and societies")).toBeVisible();
  await capture("connect-clubs-long");
  await page.getByRole("button", { name: text }).click();
  await expect(page.getByRole("heading", { name: text })).toBeVisible();
  await capture("connect-club-long");
});
