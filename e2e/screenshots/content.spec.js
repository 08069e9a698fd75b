import { expect, LONG_TITLE, test } from "./fixtures";
import { getOffsetTime, signInThroughApi, STAFF_EMAIL, STUDENT_EMAIL } from "../support/api";
import { suspendRequests } from "../support/page";

const TABS = { home: "/", news: "/news", calendar: "/calendar" };

for (const [name, path] of Object.entries(TABS)) {
  test(`${name}: loaded and offline`, async ({ page, context, openApp, capture }) => {
    await openApp(path);
    await expect(page.getByText(/Last updated/)).toBeAttached();
    await capture(name);
    await context.setOffline(true);
    await expect(page.getByText(/You're offline/)).toBeVisible();
    await capture(`${name}-offline`);
  });

  test(`${name}: loading and failed`, async ({ page, server, openApp, capture }) => {
    const failRequests = await suspendRequests(page, `${server.url}/**`);
    await openApp(path);
    await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
    await capture(`${name}-loading`);
    failRequests();
    await expect(page.getByText("Can't reach the server")).toBeVisible();
    await capture(`${name}-failed`);
  });

  test(`${name}: empty and with long content`, async ({ page, server, openApp, capture }) => {
    await server.resetDatabase("empty");
    await openApp(path);
    await expect(page.getByText(/Last updated/)).toBeAttached();
    await capture(`${name}-empty`);
    const staff = await signInThroughApi(server, STAFF_EMAIL);
    await staff.post("/admin/announcements", {
      title: LONG_TITLE,
      body: LONG_TITLE,
      category: "urgent",
      pinned: true,
    });
    await staff.post("/admin/deadlines", { title: LONG_TITLE, dueAt: getOffsetTime({ days: 1 }) });
    await staff.post("/admin/events", {
      title: LONG_TITLE,
      venue: LONG_TITLE,
      startAt: getOffsetTime({}),
      endAt: getOffsetTime({ days: 2 }),
    });
    await expect(async () => {
      await page.reload();
      await expect(page.getByText(LONG_TITLE).first()).toBeVisible({ timeout: 3000 });
    }).toPass();
    await capture(`${name}-long`);
    await page.getByText(LONG_TITLE).first().click();
    await expect(page.getByRole("heading", { name: LONG_TITLE })).toBeVisible();
    await capture(`${name}-long-detail`);
  });
}

for (const [name, title] of Object.entries({
  announcement: "Exam timetable is out",
  event: "Tech careers fair",
  deadline: "Database design report",
})) {
  test(`${name} detail`, async ({ page, openApp, capture }) => {
    await openApp();
    await page.getByText(title, { exact: true }).click();
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
    await capture(name);
  });
}

test("signed-in Home and drawer", async ({ page, openApp, capture }) => {
  await openApp("/", { email: STUDENT_EMAIL });
  await expect(page.getByText(/Last updated/)).toBeVisible();
  await page.getByRole("heading", { name: "Coming up" }).hover();
  await page.mouse.wheel(0, 5000);
  await capture("home-signed-in-end");
  await page.getByRole("button", { name: "Open menu" }).click();
  await expect(page.getByRole("link", { name: "Home" })).toBeInViewport({ ratio: 1 });
  await capture("drawer");
});

test("guest drawer", async ({ page, openApp, capture }) => {
  await openApp();
  await page.getByRole("button", { name: "Open menu" }).click();
  await expect(page.getByRole("link", { name: "Home" })).toBeInViewport({ ratio: 1 });
  await capture("drawer-guest");
});

for (const [name, path, text] of [
  ["removed", "/events/unknown", "This was removed"],
  ["not-found", "/unknown", "Page not found"],
]) {
  test(name, async ({ page, openApp, capture }) => {
    await openApp(path);
    await expect(page.getByText(text)).toBeVisible();
    await capture(name);
  });
}

test("crash", async ({ page, server, openApp, capture }) => {
  await page.route(`${server.url}/announcements*`, (route) =>
    route.fulfill({ json: { items: [{ id: "malformed" }], nextCursor: null } }),
  );
  await openApp("/news");
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await capture("crash");
});
