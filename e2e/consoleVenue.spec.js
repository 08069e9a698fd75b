import { cameraFixtures } from "./support/camera";
import { addRecord, followLink, getInputTime, pressButton } from "./support/console";
import { test as baseTest, expect } from "./support/consoleFixtures";

const test = baseTest.extend(cameraFixtures);

const CODE_PATTERN = /^[A-Z\d]{6}$/;

/** Adds an event whose check-in is open, and leaves page on its display. */
const openDisplay = async (page, text = "Careers fair") => {
  await addRecord(page, "events", {
    Title: text,
    Venue: text,
    Starts: getInputTime({ hours: -2 }),
    Ends: getInputTime({ hours: 2 }),
  });
  await followLink(page, "Show QR code");
  const checkInCode = await page.getByText(CODE_PATTERN).textContent();
  return { checkInCode, eventId: page.url().split("/").at(-2) };
};

test("the venue count rises when the app scans the displayed code", async ({
  consolePage,
  page,
  openApp,
  setCameraImage,
}) => {
  await openDisplay(consolePage);
  await expect(consolePage.getByRole("status")).toHaveText("0 checked in");
  const qrCode = consolePage.getByAltText("Check-in QR code");
  await setCameraImage(await qrCode.evaluate(async (image) => (await fetch(image.src)).text()));

  await openApp("/check-in");
  await page.getByRole("textbox", { name: "Student ID" }).fill("1234567");
  await pressButton(page, "Check in");

  await expect(consolePage.getByRole("status")).toHaveText("1 checked in");
});

test("an open display follows a replaced code", async ({ consolePage, server }) => {
  const { checkInCode, eventId } = await openDisplay(consolePage);
  const editPage = await consolePage.context().newPage();
  await editPage.goto(`${server.url}/console/events/edit/?id=${eventId}`);

  await pressButton(editPage, "Replace code");
  await pressButton(editPage.getByRole("dialog"), "Replace code");

  await expect(consolePage.getByText(CODE_PATTERN)).not.toHaveText(checkInCode);
});

test("an offline display keeps the code and reports the paused count", async ({ consolePage }) => {
  const { checkInCode } = await openDisplay(consolePage);
  await consolePage.waitForLoadState();

  await consolePage.context().setOffline(true);

  await expect(consolePage.getByText("The count is paused")).toBeVisible();
  await expect(consolePage.getByText(checkInCode)).toBeVisible();
});

test("the display prints on one A4 page with the longest title and venue", async ({
  consolePage,
}) => {
  await openDisplay(consolePage, "WORKSHOPS ".repeat(20));

  const pdf = await consolePage.pdf({ preferCSSPageSize: true });

  // Each page has one MediaBox, and A4 is 595 by 842 points.
  expect(pdf.toString("latin1").match(/MediaBox \[.+?\]/g)).toEqual([
    expect.stringMatching(/0 0 59[45][.\d]* 84[12]/),
  ]);
});
