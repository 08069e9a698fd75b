import { test as baseTest, expect, LONG_TITLE } from "./fixtures";
import { getOffsetTime, STUDENT_EMAIL } from "../support/api";
import { cameraFixtures } from "../support/camera";
import { pressButton, waitForText } from "../support/page";

const test = baseTest.extend(cameraFixtures).extend({
  /** captureState(name, text) captures the screen once it shows text. */
  captureState: ({ page, capture }, provide) =>
    provide(async (name, text) => {
      await waitForText(page, text);
      await capture(name);
    }),
});

const createEvent = (staff, title, startHour) =>
  staff.post("/admin/events", {
    title,
    venue: "Main Hall",
    startAt: getOffsetTime({ hours: startHour }),
    endAt: getOffsetTime({ hours: startHour + 6 }),
    checkInClosesAt: getOffsetTime({ hours: startHour + 1 }),
  });

const enterCode = async (page, { id, checkInCode }) => {
  await page.getByRole("combobox", { name: "Event" }).selectOption(id);
  await page.getByRole("textbox", { name: "Check-in code" }).fill(checkInCode);
  await pressButton(page, "Check in");
};

const markAttendance = async (page, courseIndex) => {
  await page.getByRole("textbox", { name: "Student ID" }).fill("1234567");
  await page.getByRole("combobox", { name: "Course" }).selectOption({ index: courseIndex });
  await pressButton(page, "Mark attendance");
};

test("scanner", async ({ page, staff, openApp, setCameraImage, captureState }) => {
  const event = await createEvent(staff, "Placement evening", 0);
  await setCameraImage("");
  await openApp("/check-in");
  await expect(page.getByRole("switch", { name: "Torch" })).toBeVisible();
  await captureState("check-in-scanner", "Scan the event code");
  await pressButton(page, "History");
  await captureState("attendance-history-empty", "No attendance yet");
  await setCameraImage(await staff.get(`/admin/events/${event.id}/qr.svg`));
  await pressButton(page, "Back");
  await captureState("check-in-student-id", "Placement evening");
  await page.getByRole("textbox", { name: "Student ID" }).fill("1234567");
  await pressButton(page, "Check in");
  await captureState("check-in-accepted", "You're checked in");
});

test("scanner with another kind of QR code", async ({
  server,
  openApp,
  setCameraImage,
  captureState,
}) => {
  const script =
    "import segno; print(segno.make_qr('Canteen menu').svg_inline(omitsize=True, light='white'))";
  await setCameraImage((await server.runCommand("python", "-c", script)).stdout);
  await openApp("/check-in");
  await captureState("check-in-scanner-invalid", /Code not recognised/);
});

test("camera in use by another app", async ({ page, openApp, setCameraImage, captureState }) => {
  await setCameraImage("");
  await openApp("/check-in");
  await expect(page.getByRole("switch", { name: "Torch" })).toBeVisible();
  await pressButton(page, "History");
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException("Device in use", "NotReadableError"));
  });
  await pressButton(page, "Back");
  await captureState("check-in-camera-failed", "Camera didn't start");
});

test("manual check-in", async ({ page, context, staff, openApp, captureState }) => {
  const openEvent = await createEvent(staff, LONG_TITLE, 0);
  const upcomingEvent = await createEvent(staff, "Placement evening", 2);
  const closedEvent = await createEvent(staff, "Hardware hack day", -3);
  await context.grantPermissions([]);
  await openApp("/check-in");
  await captureState("check-in-camera-denied", "Camera is off");
  await pressButton(page, "Type the code");
  await pressButton(page, "Check in");
  await captureState("check-in-code-invalid", "Enter the 6-character code");
  await page.getByRole("textbox", { name: "Student ID" }).fill("1234567");
  for (const [name, event, text] of [
    ["not-open", upcomingEvent, "Check-in isn't open yet"],
    ["closed", closedEvent, "Check-in closed"],
    ["wrong-code", { ...closedEvent, checkInCode: "000000" }, "Code not recognised"],
    ["accepted-long", openEvent, "You're checked in"],
    ["duplicate", openEvent, "Already checked in"],
  ]) {
    await enterCode(page, event);
    await captureState(`check-in-${name}`, text);
    await pressButton(page, "Close");
  }
  await context.setOffline(true);
  await captureState("check-in-code-offline", /You're offline/);
  await enterCode(page, upcomingEvent);
  await captureState("check-in-pending", "Waiting to send");
});

test("class attendance", async ({ page, context, openApp, captureState }) => {
  await openApp("/check-in", { email: STUDENT_EMAIL });
  await page.getByRole("tab", { name: "Class attendance" }).click();
  await markAttendance(page, 4);
  await captureState("attendance-accepted", "Attendance recorded");
  await pressButton(page, "Done");
  await markAttendance(page, 4);
  await captureState("attendance-duplicate", /nothing more to do/);
  await pressButton(page, "Done");
  await page.clock.setFixedTime(getOffsetTime({ minutes: 10 }));
  await markAttendance(page, 5);
  await captureState("attendance-wrong-clock", /date and time to automatic/);
  await pressButton(page, "Try again");
  await context.setOffline(true);
  await markAttendance(page, 5);
  await captureState("attendance-pending", "Waiting to send");
  await pressButton(page, "Done");
  await captureState("attendance-form", "Session date");
  await pressButton(page, "See all");
  await captureState("attendance-history", "Welcome back briefing");
});

test("undelivered attendance", async ({ page, server, openApp, captureState }) => {
  const student = await openApp("/attendance", { email: STUDENT_EMAIL });
  await page.route(`${server.url}/attendance`, (route) => route.abort());
  await page.clock.setFixedTime(getOffsetTime({ hours: -25 }));
  await markAttendance(page, 1);
  await expect(page.getByText("Waiting to send")).toBeVisible();
  await page.clock.setFixedTime(getOffsetTime({}));
  await page.reload();
  await captureState("attendance-unconfirmed", /over 24 hours/);
  await page.unrouteAll();
  await page.reload();
  await captureState("attendance-expired", "Not sent in time");
  await openApp("/attendance");
  await expect(page.getByText("Recorded", { exact: true }).first()).toBeVisible();
  await student.post("/auth/sign-out");
  await markAttendance(page, 1);
  await captureState("attendance-unauthorized", "Sign in to send this");
  await pressButton(page, "Close");
  await page.route(`${server.url}/attendance`, (route) => route.abort());
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("QuotaExceededError");
    };
  });
  await markAttendance(page, 1);
  await captureState("attendance-not-saved", /won't be sent later/);
});

test("class attendance without courses", async ({ server, openApp, captureState }) => {
  await server.resetDatabase("empty");
  await openApp("/attendance");
  await captureState("attendance-empty", "No courses yet");
});
