import { expect, test } from "./fixtures";

test("search", async ({ page, openApp, capture }) => {
  await openApp("/search");
  await expect(page.getByText("Find anything")).toBeVisible();
  await capture("search");
  await page.getByLabel("Search Homerow").fill("databse");
  await expect(page.getByRole("heading", { name: "Modules" })).toBeVisible();
  await capture("search-results");
  await page.getByLabel("Search Homerow").fill("quidditch");
  await expect(page.getByText("No matches")).toBeVisible();
  await capture("search-empty");
});

test("calendar subscription", async ({ page, openApp, capture }) => {
  await openApp("/calendar");
  await page.getByRole("button", { name: "Add to my calendar" }).click();
  await expect(page.getByRole("button", { name: "Subscribe" })).toBeVisible();
  await capture("calendar-subscription");
});
