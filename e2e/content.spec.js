import { expect, test } from "./support/fixtures";

test("Home opens from the cache when the server is unreachable", async ({
  page,
  server,
  staff,
  openApp,
}) => {
  await staff.post("/admin/announcements", {
    title: "Lab 2 is closed",
    body: "Use room B14.",
    category: "urgent",
  });
  await openApp();
  await expect(page.getByText("Lab 2 is closed")).toBeVisible();
  await page.waitForFunction(() =>
    ["events", "deadlines", "urgent"].every((name) =>
      localStorage.getItem("homerow.queryCache")?.includes(`"${name}"]`),
    ),
  );

  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByText(/Can't reach the server. Last updated/)).toBeVisible();
  await expect(page.getByText("Lab 2 is closed")).toBeVisible();
});

test.describe("on a phone in Asia/Kolkata", () => {
  test.use({ timezoneId: "Asia/Kolkata" });

  test("a 23:59 deadline is listed on its college date, in college time", async ({
    page,
    staff,
    openApp,
  }) => {
    const year = new Date().getFullYear() + 1;
    await staff.post("/admin/deadlines", { title: "Report", dueAt: `${year}-01-15T23:59:00Z` });

    await openApp("/calendar");

    await expect(page.getByText(`15 January ${year}`)).toBeVisible();
    await expect(page.getByText("Due 23:59")).toBeVisible();
    await expect(page.getByText("Times are in college time")).toBeVisible();
  });
});
