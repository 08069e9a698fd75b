import { act, screen } from "@testing-library/react-native";

import { createResponse } from "@/dev/fakeApi/responses";
import { useReminderStore } from "@/stores/reminders";
import { buildDeadline, buildEvent } from "@/tests/factories/content";
import { pressButton, pressControl, pullToRefresh } from "@/tests/support/actions";
import { advanceTime, api, renderApp, restartApp, services } from "@/tests/support/app";
import { getOffsetTime } from "@/tests/support/times";
import { createReminder } from "@/utils/reminders";

const BELL_NAME = "Remind me about Database design report";
let deadline;

const getNotificationState = () => services.notificationService.state;
const listTriggerTimes = () =>
  getNotificationState().scheduled.map(({ triggerTime }) => new Date(triggerTime).toISOString());
const pressBell = () => pressControl("switch", BELL_NAME);
const pressCardSwitch = () => pressControl("switch", /^Remind me/);
const renderDetail = () => renderApp(`/deadlines/${deadline.id}`);
const setReminderOnCalendar = async () => {
  await renderApp("/calendar");
  await pressBell();
};

beforeEach(() => {
  deadline = buildDeadline({ dueAt: getOffsetTime({ days: 2 }) });
  api.state.deadlines = [deadline];
});

describe("setting a reminder", () => {
  it("acceptance 8: a 1-day reminder is scheduled for 24 hours before the deadline", async () => {
    await setReminderOnCalendar();

    expect(getNotificationState().scheduled).toMatchObject([
      {
        title: "Database design report",
        body: "Due Wednesday 13 January at 09:41.",
        triggerTime: Date.parse(getOffsetTime({ days: 1 })),
      },
    ]);
    expect(screen.getByText("Due 09:41 · 1 day before")).toBeOnTheScreen();
  });

  it("acceptance 9: a 3-day reminder for a deadline in 2 hours is too late", async () => {
    deadline.dueAt = getOffsetTime({ hours: 2 });
    await renderDetail();

    await pressControl("radio", "3 days");
    await pressCardSwitch();

    expect(screen.getByText("Too late for this reminder")).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: /^Remind me/ })).not.toBeChecked();
    expect(listTriggerTimes()).toEqual([]);
  });

  it("offers a shorter lead time when the default has passed", async () => {
    deadline.dueAt = getOffsetTime({ hours: 2 });
    await setReminderOnCalendar();

    await pressButton("Use 1 hour");

    expect(listTriggerTimes()).toEqual([getOffsetTime({ hours: 1 })]);
  });

  it("names an event's start time and venue", async () => {
    api.state.events = [buildEvent()];
    await renderApp(`/events/${api.state.events[0].id}`);

    await pressCardSwitch();

    expect(getNotificationState().scheduled).toMatchObject([
      { body: "Starts Wednesday 13 January at 09:41, Main Hall." },
    ]);
  });

  it.each([
    ["replaces the notification for a new lead time", "1 hour", { hours: 47 }],
    ["keeps the notification when the new lead time has passed", "3 days", { days: 1 }],
  ])("%s", async (_name, leadTimeLabel, expectedOffset) => {
    await renderDetail();
    await pressCardSwitch();

    await pressControl("radio", leadTimeLabel);

    expect(listTriggerTimes()).toEqual([getOffsetTime(expectedOffset)]);
  });

  it("counts 24 elapsed hours across a clock change", async () => {
    deadline.dueAt = "2027-03-28T09:00:00Z";

    await setReminderOnCalendar();

    expect(getNotificationState().scheduled).toMatchObject([
      { body: "Due Sunday 28 March at 10:00.", triggerTime: Date.parse("2027-03-27T09:00:00Z") },
    ]);
  });

  it("cancels a notification that was set before a restart", async () => {
    await setReminderOnCalendar();
    await restartApp("/calendar");

    await pressBell();

    expect(listTriggerTimes()).toEqual([]);
  });

  it("sets nothing and links to Settings when permission is refused", async () => {
    getNotificationState().promptResult = "denied";
    await setReminderOnCalendar();

    await pressButton("Open Settings");

    expect(screen.getByRole("switch", { name: BELL_NAME })).not.toBeChecked();
    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it("reports a notification that the system fails to schedule", async () => {
    services.notificationService.scheduleNotification = () => Promise.reject(new Error("Failed"));

    await setReminderOnCalendar();

    expect(screen.getByText(/^Couldn't schedule your reminders/)).toBeOnTheScreen();
  });
});

describe("reconciliation", () => {
  it("keeps exactly one notification after another deadline is deleted and three refreshes", async () => {
    api.state.deadlines.push(buildDeadline({ title: "Lab log" }));
    await setReminderOnCalendar();
    api.state.deadlines = [deadline];

    for (let refreshCount = 0; refreshCount < 3; refreshCount += 1) await pullToRefresh();

    expect(listTriggerTimes()).toEqual([getOffsetTime({ days: 1 })]);
  });

  describe.each([
    ["Calendar", () => renderApp("/calendar")],
    ["the detail", renderDetail],
  ])("on %s", (_name, renderScreen) => {
    beforeEach(async () => {
      await renderScreen();
      await pressControl("switch", /^Remind me/);
    });

    it("reschedules the reminder of a moved deadline", async () => {
      deadline.dueAt = getOffsetTime({ days: 5 });

      await pullToRefresh();

      expect(listTriggerTimes()).toEqual([getOffsetTime({ days: 4 })]);
    });

    it("cancels the reminder of a deleted deadline", async () => {
      api.state.deadlines = [];

      await pullToRefresh();

      expect(listTriggerTimes()).toEqual([]);
    });
  });

  it("cancels a reminder that a move made too late, and says so once", async () => {
    await setReminderOnCalendar();
    deadline.dueAt = getOffsetTime({ hours: 5 });

    await pullToRefresh();
    await pullToRefresh();

    expect(getNotificationState()).toMatchObject({
      scheduled: [],
      presented: [{ title: "Reminder cancelled: Database design report" }],
    });
  });

  it("keeps the reminder when a Wi-Fi login page answers the refresh", async () => {
    await setReminderOnCalendar();
    api.intercept("*", () => createResponse("<html>Log in</html>"));

    await pullToRefresh();

    expect(listTriggerTimes()).toEqual([getOffsetTime({ days: 1 })]);
  });

  it("leaves a late alarm pending after its trigger time", async () => {
    await setReminderOnCalendar();
    jest.setSystemTime(Date.parse(getOffsetTime({ days: 1, minutes: 5 })));

    await pullToRefresh();

    expect(listTriggerTimes()).toEqual([getOffsetTime({ days: 1 })]);
    expect(getNotificationState().presented).toEqual([]);
  });

  it("schedules the soonest 60 reminders, and the next after one has fired", async () => {
    api.state.deadlines = Array.from({ length: 61 }, (_value, index) =>
      buildDeadline({ dueAt: getOffsetTime({ days: 62 - index }) }),
    );
    getNotificationState().permission = "granted";
    await useReminderStore.setState({
      reminders: api.state.deadlines.map((item) => createReminder("deadline", item, 1440)),
    });
    await renderApp("/calendar");
    expect(listTriggerTimes()).toHaveLength(60);
    expect(listTriggerTimes()).not.toContain(getOffsetTime({ days: 61 }));

    jest.setSystemTime(getNotificationState().scheduled.shift().triggerTime);
    await pullToRefresh();

    expect(listTriggerTimes()).toHaveLength(60);
    expect(listTriggerTimes()).toContain(getOffsetTime({ days: 61 }));
  });
});

describe("a tap on a notification", () => {
  it("opens the item while the app is running", async () => {
    await setReminderOnCalendar();

    act(() => services.notificationService.tapNotification(getNotificationState().scheduled[0]));
    await advanceTime();

    expect(screen.getByText("Hand in one PDF.")).toBeOnTheScreen();
  });

  it("opens the item at a cold start", async () => {
    services.notificationService.tapNotification({ path: `/deadlines/${deadline.id}` });

    await renderApp();

    expect(screen.getByText("Hand in one PDF.")).toBeOnTheScreen();
  });
});
