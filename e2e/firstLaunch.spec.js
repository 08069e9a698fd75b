import { getOffsetTime, readSignInCode, UNLINKED_EMAIL } from "./support/api";
import { cameraFixtures } from "./support/camera";
import { test as baseTest, expect } from "./support/fixtures";
import { openDrawerLink, pressButton } from "./support/page";

const test = baseTest.extend(cameraFixtures);

test("a guest checks in from an event's row on Home", async ({
  page,
  staff,
  openApp,
  setCameraImage,
}) => {
  const event = await staff.post("/admin/events", {
    title: "Open day",
    venue: "Main Hall",
    startAt: getOffsetTime({}),
    endAt: getOffsetTime({ hours: 2 }),
  });
  await setCameraImage(await staff.get(`/admin/events/${event.id}/qr.svg`));
  await openApp();

  await pressButton(page, "Check in to Open day");
  await expect(page.getByRole("textbox", { name: "Student ID" })).toBeFocused();
  await page.keyboard.type("1234567");
  await pressButton(page, "Check in");

  await expect(page.getByRole("heading", { name: "You're checked in" })).toBeVisible();
});

test("a new student without a record signs in and asks for it to be linked", async ({
  page,
  server,
  openApp,
}) => {
  await openApp();
  await pressButton(page, "Open menu");
  await pressButton(page, "Sign in");
  await page.getByLabel("College email").fill(UNLINKED_EMAIL);
  await page.keyboard.press("Enter");
  await expect(page.getByLabel("6-digit code")).toBeFocused();
  await page.keyboard.type(readSignInCode(server, UNLINKED_EMAIL));

  await openDrawerLink(page, "Grades");
  await pressButton(page, "Open a ticket");
  await page.getByLabel("Message").fill("My student ID is 7654321.");
  await pressButton(page, "Send ticket");

  await expect(page.getByRole("heading", { name: "Please link my college record" })).toBeVisible();
});
