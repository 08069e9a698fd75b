import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { createErrorResponse } from "@/dev/fakeApi/responses";
import { useTaskEditStore } from "@/stores/taskEdits";
import { buildUser } from "@/tests/factories/content";
import { buildTask } from "@/tests/factories/tasks";
import { completeSignIn, pressButton, pullToRefresh } from "@/tests/support/actions";
import {
  advanceTime,
  api,
  readStorage,
  restartApp,
  setForeground,
  setOnline,
} from "@/tests/support/app";
import {
  addTask,
  getServerTasks,
  pressCheckbox,
  PUT_TASK,
  queryCheckbox,
  renderTasks,
  setServerTasks,
  TASK_OWNER,
} from "@/tests/support/tasks";
import { getOffsetTime } from "@/tests/support/times";
import { MINUTE_MS } from "@/utils/dates";

const SERVER_ERROR = createErrorResponse(503, "database_unavailable");

const task = buildTask();
const otherTask = buildTask({ title: "Practise SQL" });

const isDoneOnServer = ({ id }) => getServerTasks().find((stored) => stored.id === id).done;

/** Lets the server handle an operation, and delays its response until the returned function runs. */
const deferResponse = (operationName) => {
  let deliverResponse;
  const removeInterceptor = api.intercept(operationName, (getResponse) => {
    removeInterceptor();
    const response = getResponse();
    return new Promise((resolve) => (deliverResponse = () => resolve(response)));
  });
  return () => {
    deliverResponse();
    return advanceTime();
  };
};

const toggleTaskOffline = async () => {
  await renderTasks([task, otherTask]);
  await setOnline(false);
  await pressCheckbox(task.title);
};

const toggleTaskWithResponse = async (response) => {
  await renderTasks([task]);
  const removeInterceptor = api.intercept(PUT_TASK, () => response);
  await pressCheckbox(task.title);
  removeInterceptor();
};

describe("offline", () => {
  it("shows an edit as waiting, after a restart too", async () => {
    await toggleTaskOffline();

    await restartApp("/tasks");

    expect(queryCheckbox(task.title)).toBeChecked();
    expect(screen.getByText("Waiting to sync")).toBeOnTheScreen();
  });

  it("sends an edit on reconnect", async () => {
    await toggleTaskOffline();

    await setOnline(true);

    expect(isDoneOnServer(task)).toBe(true);
    expect(screen.queryByText("Waiting to sync")).toBeNull();
  });

  it("keeps a new task although the list has never loaded", async () => {
    await setOnline(false);
    await renderTasks([task]);
    await addTask("Buy a USB stick");

    await restartApp("/tasks");

    expect(queryCheckbox("Buy a USB stick")).toBeOnTheScreen();
    expect(screen.getByText(/Any other tasks will appear/)).toBeOnTheScreen();
  });

  it("keeps a synced task when the app closed before the query cache was written", async () => {
    await renderTasks([]);
    await advanceTime(2000);
    const outdatedCache = await AsyncStorage.getItem("homerow.queryCache");
    await addTask("Buy a USB stick");
    await pullToRefresh();
    await setOnline(false);
    await advanceTime(2000);
    await AsyncStorage.setItem("homerow.queryCache", outdatedCache);

    await restartApp("/tasks");

    expect(queryCheckbox("Buy a USB stick")).toBeOnTheScreen();
  });
});

describe("retries", () => {
  it("resends after a delay", async () => {
    await toggleTaskWithResponse(SERVER_ERROR);
    expect(isDoneOnServer(task)).toBe(false);

    await advanceTime(MINUTE_MS);

    expect(isDoneOnServer(task)).toBe(true);
  });

  it("resends on return to the foreground", async () => {
    await toggleTaskWithResponse(SERVER_ERROR);

    await setForeground(false);
    await setForeground(true);

    expect(isDoneOnServer(task)).toBe(true);
  });

  it("waits for Retry-After", async () => {
    const response = createErrorResponse(429, "rate_limit_exceeded");
    await toggleTaskWithResponse({ ...response, headers: { "retry-after": "40" } });

    await advanceTime(39_000);
    expect(isDoneOnServer(task)).toBe(false);

    await advanceTime(1000);
    expect(isDoneOnServer(task)).toBe(true);
  });

  it.each([403, 500])("sends other edits while one always gets status %i", async (status) => {
    await toggleTaskOffline();
    await pressCheckbox(otherTask.title);
    api.intercept(PUT_TASK, (getResponse, { url }) =>
      url.endsWith(task.id) ? createErrorResponse(status, "task_forbidden") : getResponse(),
    );

    await setOnline(true);
    await advanceTime(5 * MINUTE_MS);

    expect(isDoneOnServer(otherTask)).toBe(true);
  });
});

describe("a rejected edit", () => {
  beforeEach(() => toggleTaskWithResponse(createErrorResponse(403, "task_forbidden")));

  it("is not resent", async () => {
    await advanceTime(5 * MINUTE_MS);

    expect(api.listRequests(PUT_TASK)).toHaveLength(1);
  });

  it("is reported in a toast", () => {
    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't sync “Update my CV”/);
  });

  it("stays applied until it is discarded", async () => {
    await restartApp("/tasks");
    expect(queryCheckbox(task.title)).toBeChecked();

    await pressButton("Discard");

    expect(queryCheckbox(task.title)).not.toBeChecked();
  });
});

describe("last write wins", () => {
  it("sends an edit that was made while its predecessor was in flight", async () => {
    await renderTasks([task]);
    const deliverResponse = deferResponse(PUT_TASK);
    await pressCheckbox(task.title);
    await pressCheckbox(task.title);

    await deliverResponse();

    expect(queryCheckbox(task.title)).not.toBeChecked();
    expect(isDoneOnServer(task)).toBe(false);
  });

  it("keeps an edit when an older list response arrives after it has synced", async () => {
    await renderTasks([task]);
    const deliverResponse = deferResponse("GET /me/tasks");
    await pullToRefresh();
    await pressCheckbox(task.title);

    await deliverResponse();

    expect(queryCheckbox(task.title)).toBeChecked();
  });

  it("increases updatedAt with each edit when the clock is behind the stored value", async () => {
    const updatedAt = getOffsetTime({ hours: 1 });
    await renderTasks([{ ...task, updatedAt }]);

    await pressCheckbox(task.title);
    await pressButton("Undo");

    const offsetsMs = api
      .listRequests(PUT_TASK)
      .map(({ body }) => Date.parse(body.updatedAt) - Date.parse(updatedAt));
    expect(offsetsMs).toEqual([1, 2]);
  });

  it("drops an offline edit of a task that another phone deleted later", async () => {
    await toggleTaskOffline();
    setServerTasks([{ ...task, deleted: true, updatedAt: getOffsetTime({ minutes: 1 }) }]);

    await setOnline(true);

    expect(queryCheckbox(task.title)).toBeNull();
  });

  it("shows another phone's later change to a synced edit", async () => {
    await renderTasks([task]);
    await pressCheckbox(task.title);
    setServerTasks([{ ...task, updatedAt: getOffsetTime({ minutes: 1 }) }]);

    await pullToRefresh();

    expect(queryCheckbox(task.title)).not.toBeChecked();
  });

  it("prunes a synced edit once the stored list includes it", async () => {
    await renderTasks([task]);
    await pressCheckbox(task.title);
    await pullToRefresh();

    await restartApp("/tasks");

    expect(useTaskEditStore.getState().edits).toEqual([]);
  });
});

describe("accounts", () => {
  const signInAfterExpiry = async (user) => {
    await toggleTaskOffline();
    api.state.usersByToken.clear();
    await setOnline(true);
    await pressButton("Sign in");
    await completeSignIn(user);
  };

  it("sends an unsent edit when the same account signs in after a 401", async () => {
    await signInAfterExpiry(TASK_OWNER);

    expect(isDoneOnServer(task)).toBe(true);
  });

  it("never sends an unsent edit with another account's token", async () => {
    await signInAfterExpiry(buildUser({ email: "b.khan@college.example" }));
    await advanceTime(5 * MINUTE_MS);

    expect(api.listRequests(PUT_TASK).filter(({ user }) => user)).toEqual([]);
    expect(screen.getByText("No tasks yet")).toBeOnTheScreen();
  });

  it("removes tasks and unsent edits from storage on a confirmed sign-out", async () => {
    await toggleTaskOffline();
    await restartApp("/settings");

    await pressButton("Sign out");
    await pressButton("Sign out anyway");

    expect(await readStorage()).not.toContain(task.title);
  });
});
