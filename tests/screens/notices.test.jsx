import { act, renderHook, screen } from "@testing-library/react-native";

import { createErrorResponse } from "@/dev/fakeApi/responses";
import { useNotificationReset } from "@/hooks/useNotificationReset";
import { ServicesContext } from "@/hooks/useServices";
import { createPushService } from "@/services/push";
import { buildAnnouncement, buildDeadline } from "@/tests/factories/content";
import { buildNotice } from "@/tests/factories/notifications";
import { pressControl } from "@/tests/support/actions";
import {
  advanceTime,
  api,
  readStorage,
  renderApp,
  restartApp,
  services,
  setForeground,
  setOnline,
} from "@/tests/support/app";
import { receiveSocketEvent } from "@/tests/support/tickets";
import { getOffsetTime } from "@/tests/support/times";

const listPresentedIds = () => services.notificationService.state.presented.map(({ id }) => id);

const receiveFeedChange = (category = "exams") =>
  receiveSocketEvent("notifications:changed", { categories: [category] });

const enableCategory = async (label) => {
  await renderApp("/settings");
  await pressControl("switch", label);
};

const setDeadlineReminder = async () => {
  const deadline = buildDeadline();
  api.state.deadlines = [deadline];
  await restartApp("/calendar");
  await pressControl("switch", /^Remind me/);
  return deadline;
};

it("acceptance 10: with only exams on, an events notice raises nothing", async () => {
  await enableCategory("Exams");
  const examsNotice = buildNotice({ category: "exams" });

  await services.pushService.sendNotice(buildNotice({ category: "events" }));
  await services.pushService.sendNotice(examsNotice);

  expect(listPresentedIds()).toEqual([examsNotice.id]);
});

it("opens the announcement of a tapped notice", async () => {
  api.state.announcements = [buildAnnouncement()];
  await enableCategory("Exams");
  await services.pushService.sendNotice(buildNotice({ itemId: api.state.announcements[0].id }));

  const { state, tapNotification } = services.notificationService;
  act(() => tapNotification(state.presented[0]));
  await advanceTime();

  expect(screen.getByRole("heading", { name: "Choose your project" })).toBeOnTheScreen();
});

it("skips only the day-before notice of an item that has a reminder", async () => {
  await enableCategory("Deadlines");
  const { id: itemId } = await setDeadlineReminder();
  const notices = [
    { kind: "day-before", itemId },
    { kind: "change", itemId },
    { kind: "day-before" },
  ].map((fields) => buildNotice({ category: "deadlines", itemType: "deadline", ...fields }));

  for (const notice of notices) await services.pushService.sendNotice(notice);

  expect(listPresentedIds()).toEqual([notices[1].id, notices[2].id]);
});

describe("without an opt-in", () => {
  it("shows an urgent announcement on an open Home, though the list is stale for 1 second", async () => {
    await renderApp();

    await receiveFeedChange("urgent");
    await advanceTime(1000);
    api.state.announcements = [buildAnnouncement({ category: "urgent", title: "Lab 2 is closed" })];
    await advanceTime(1000);

    expect(screen.getByText("Lab 2 is closed")).toBeOnTheScreen();
  });

  it("reschedules a reminder as soon as staff move its deadline", async () => {
    await renderApp("/settings");
    const deadline = await setDeadlineReminder();
    deadline.dueAt = getOffsetTime({ days: 5 });

    await receiveFeedChange("deadlines");
    await advanceTime(2000);

    expect(services.notificationService.state.scheduled).toMatchObject([
      { triggerTime: Date.parse(getOffsetTime({ days: 4 })) },
    ]);
  });
});

describe("with the real PushService", () => {
  beforeEach(async () => {
    services.pushService = createPushService(services.socketService);
    await enableCategory("Exams");
    api.state.notices = [buildNotice()];
  });

  it.each([
    ["a feed change", () => receiveFeedChange()],
    ["a socket connection", () => receiveSocketEvent("connect")],
    ["a reconnect", () => setOnline(false).then(() => setOnline(true))],
    ["a return to the foreground", () => setForeground(false).then(() => setForeground(true))],
    ["a launch", () => restartApp("/settings")],
  ])("reads the feed after %s", async (_name, triggerRead) => {
    await triggerRead();

    expect(listPresentedIds()).toEqual([api.state.notices[0].id]);
  });

  it("does not read the feed after a change in a category that is off", async () => {
    const expectedCount = api.listRequests("GET /notifications").length;

    await receiveFeedChange("events");

    expect(api.listRequests("GET /notifications")).toHaveLength(expectedCount);
  });

  it("raises a notice once across concurrent reads and a restart", async () => {
    services.socketService.receiveEvent("notifications:changed", { categories: ["exams"] });
    await receiveFeedChange();
    await restartApp("/settings");

    expect(listPresentedIds()).toHaveLength(1);
  });

  it("reads every page of a long feed", async () => {
    api.state.notices = Array.from({ length: 51 }, () => buildNotice());

    await receiveFeedChange();

    expect(listPresentedIds()).toEqual(api.state.notices.map(({ id }) => id));
  });

  it("stores the cursor of an empty page", async () => {
    api.state.notices = [buildNotice({ category: "events" })];

    await receiveSocketEvent("connect");
    await receiveSocketEvent("connect");

    expect(api.listRequests("GET /notifications").at(-1).query).toEqual({ cursor: "1" });
  });

  it("delivers a notice after a failed read", async () => {
    const restoreApi = api.intercept("*", () => createErrorResponse(503, "database_unavailable"));
    await receiveFeedChange();
    restoreApi();

    await receiveSocketEvent("connect");

    expect(listPresentedIds()).toHaveLength(1);
  });

  it("raises nothing for an opt-out that has not reached the server", async () => {
    await pressControl("switch", "Urgent");
    api.intercept("PUT /notification-preferences", () => createErrorResponse(503, "unavailable"));
    await pressControl("switch", "Exams");
    api.state.notices.push(buildNotice({ category: "urgent" }));

    await receiveFeedChange("urgent");

    expect(listPresentedIds()).toEqual([api.state.notices[1].id]);
  });

  describe("useNotificationReset", () => {
    let resetNotifications;

    beforeEach(async () => {
      await setDeadlineReminder();
      resetNotifications = renderHook(useNotificationReset, {
        wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
      }).result.current;
    });

    it("deletes the preferences, the reminders and the cursor", async () => {
      await act(resetNotifications);

      expect(await readStorage()).not.toMatch(/notificationCursor|reminder-|"exams":true/);
      expect(api.state.categoriesByDeviceId.size).toBe(0);
      expect(services.notificationService.state.scheduled).toEqual([]);
    });

    it("rejects and keeps the reminders while offline", async () => {
      await setOnline(false);

      await expect(resetNotifications()).rejects.toMatchObject({ code: "server_unreachable" });

      expect(services.notificationService.state.scheduled).toHaveLength(1);
    });
  });
});
