import { test as baseTest, LONG_TITLE } from "./fixtures";
import { getOffsetTime, STAFF_EMAIL } from "../support/api";
import {
  DESKTOP_VIEWPORT,
  fillForm,
  followLink,
  openConsolePath,
  pressButton,
  previewImport,
  signInToConsole,
} from "../support/console";

const PHONE_VIEWPORT = { width: 390, height: 844 };
const EDITABLE_SECTIONS =
  "news events deadlines attendance check-ins polls outcomes tasks modules courses resources contacts clubs help".split(
    " ",
  );
const SECTIONS = [...EDITABLE_SECTIONS, "tickets", "feedback", "imports", "access"];

const test = baseTest.extend({
  capture: async ({ page, capture }, provide) =>
    provide(async (name, viewports = [PHONE_VIEWPORT, DESKTOP_VIEWPORT]) => {
      await page.waitForLoadState();
      await capture(`console-${name}`, viewports);
    }),
});

test.describe.configure({ timeout: 300_000 });

const captureSections = async (page, capture, suffix) => {
  await capture(`overview-${suffix}`);
  for (const section of SECTIONS) {
    await openConsolePath(page, section);
    await capture(`${section}-${suffix}`);
  }
};

test("console lists", async ({ page, server, capture }) => {
  await signInToConsole(page, server);
  await captureSections(page, capture, "list");
});

test("console forms", async ({ page, server, capture }) => {
  await signInToConsole(page, server);
  for (const section of [...EDITABLE_SECTIONS, "imports"]) {
    await openConsolePath(page, `${section}/new`);
    await capture(`${section}-form`);
  }
});

test("console details and errors", async ({ page, server, capture }) => {
  await signInToConsole(page, server);
  await pressButton(page, "Menu");
  await capture("menu", [PHONE_VIEWPORT]);

  await openConsolePath(page, "tickets?status=answered");
  await page.getByRole("listitem").getByRole("link").first().click();
  await capture("ticket");

  await openConsolePath(page, "events");
  await page.getByRole("link", { name: "Edit", exact: true }).first().click();
  await pressButton(page, "Replace code");
  await capture("dialog");
  await pressButton(page, "Cancel");
  await fillForm(page, { Title: "", Starts: "2027-03-28T01:30" });
  await pressButton(page, "Save");
  await capture("invalid-input");

  const header = "Student ID,Email,Name,Year";
  await previewImport(page, "Student list", [header, "7654321,s.ali@college.example,Sam Ali,1"]);
  await capture("import-preview");
  await previewImport(page, "Student list", [header, "45678,s.ali@mail.example,Sam Ali,3"]);
  await capture("import-refused");

  await openConsolePath(page, "news?search=zzz");
  await capture("no-match");
  await openConsolePath(page, "unknown");
  await capture("not-found");
});

test("venue display", async ({ page, server, staff, capture }) => {
  const longEvent = await staff.post("/admin/events", {
    title: LONG_TITLE,
    venue: LONG_TITLE,
    startAt: getOffsetTime({ days: 2 }),
    endAt: getOffsetTime({ days: 3 }),
  });
  await signInToConsole(page, server);
  await followLink(page.getByRole("listitem").first(), "Show QR code");
  await capture("venue");
  await page.pdf({ path: "screenshots/console-venue.pdf", preferCSSPageSize: true });
  await openConsolePath(page, `events/${longEvent.id}/display`);
  await capture("venue-long");
  await page.pdf({ path: "screenshots/console-venue-long.pdf", preferCSSPageSize: true });
});

test.describe("on an empty database", () => {
  test.use({ databaseContents: "empty" });

  test("console sign-in and empty states", async ({ page, server, capture }) => {
    await page.goto(`${server.url}/console`);
    await capture("sign-in");
    await fillForm(page, { "College email": STAFF_EMAIL });
    await pressButton(page, "Send code");
    await fillForm(page, { "Six-digit code": "123" });
    await pressButton(page, "Sign in");
    await capture("sign-in-code");

    await signInToConsole(page, server);
    await captureSections(page, capture, "empty");
  });
});
