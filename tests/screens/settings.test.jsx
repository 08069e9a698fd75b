import { screen } from "@testing-library/react-native";

import { createErrorResponse } from "@/dev/fakeApi/responses";
import { createPushService } from "@/services/push";
import { buildDeadline } from "@/tests/factories/content";
import { buildCategories } from "@/tests/factories/notifications";
import { pressControl } from "@/tests/support/actions";
import {
  advanceTime,
  api,
  renderApp,
  restartApp,
  services,
  setForeground,
  setOnline,
} from "@/tests/support/app";

const listServerCategories = () => [...api.state.categoriesByDeviceId.values()];

beforeEach(() => {
  services.pushService = createPushService(services.socketService);
});

it("starts with five toggles off, Urgent first, and no permission prompt", async () => {
  await renderApp("/settings");

  const toggles = screen.getAllByRole("switch", { checked: false });
  expect(toggles).toHaveLength(5);
  expect(toggles[0]).toHaveAccessibleName("Urgent");
  expect(services.notificationService.state.permission).toBe("undetermined");
});

it("registers a category and the background task at the first opt-in", async () => {
  await renderApp("/settings");

  await pressControl("switch", "Exams");

  expect(listServerCategories()).toEqual([buildCategories({ exams: true })]);
  expect(services.backgroundTask.setEnabled.mock.calls).toEqual([[false], [true]]);
});

it("disables the toggles and shows a note when permission is refused", async () => {
  services.notificationService.state.promptResult = "denied";
  await renderApp("/settings");

  await pressControl("switch", "Exams");
  await advanceTime(8000);

  expect(screen.getAllByRole("switch", { checked: false, disabled: true })).toHaveLength(5);
  expect(screen.getByText("Notifications are off for Homerow.")).toBeOnTheScreen();
});

it("enables the toggles on returning from the system's settings with permission", async () => {
  services.notificationService.state.permission = "denied";
  await renderApp("/settings");

  await setForeground(false);
  services.notificationService.state.permission = "granted";
  await setForeground(true);

  expect(screen.getByRole("switch", { name: "Urgent" })).toBeEnabled();
});

it("keeps an offline opt-out through a restart and sends it on reconnect", async () => {
  await renderApp("/settings");
  await pressControl("switch", "Exams");
  await setOnline(false);
  await pressControl("switch", "Exams");
  await restartApp("/settings");
  expect(screen.getByText(/^Saved on this phone/)).toBeOnTheScreen();

  await setOnline(true);

  expect(listServerCategories()).toEqual([buildCategories()]);
  expect(screen.queryByText(/^Saved on this phone/)).not.toBeOnTheScreen();
});

it("retries a registration after a 503", async () => {
  await renderApp("/settings");
  const restoreApi = api.intercept("*", () => createErrorResponse(503, "database_unavailable"));
  await pressControl("switch", "Exams");
  restoreApi();

  await advanceTime(30_000);

  expect(listServerCategories()).toEqual([buildCategories({ exams: true })]);
});

it("sends a toggle that changed during a slow registration", async () => {
  await renderApp("/settings");
  const restoreApi = api.intercept("PUT /notification-preferences", (getResponse) =>
    new Promise((resolve) => setTimeout(resolve, 5000)).then(getResponse),
  );
  await pressControl("switch", "Exams");
  restoreApi();

  await pressControl("switch", "Urgent");
  await advanceTime(5000);

  expect(listServerCategories()).toEqual([buildCategories({ exams: true, urgent: true })]);
});

it("registers again at launch, in case the server lost the preferences", async () => {
  await renderApp("/settings");
  await pressControl("switch", "Exams");
  api.state.categoriesByDeviceId.clear();

  await restartApp("/settings");

  expect(listServerCategories()).toEqual([buildCategories({ exams: true })]);
});

it("applies the default lead time to a new reminder", async () => {
  api.state.deadlines = [buildDeadline()];
  await renderApp("/settings");
  await pressControl("radio", "1 hour");
  await restartApp("/calendar");

  await pressControl("switch", /^Remind me/);

  expect(screen.getByText("Due 09:41 · 1 hour before")).toBeOnTheScreen();
});
