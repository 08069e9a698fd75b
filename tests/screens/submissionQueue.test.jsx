import { screen } from "@testing-library/react-native";

import { createErrorResponse, createResponse } from "@/dev/fakeApi/responses";
import { RESULT_TIMEOUT_MS } from "@/hooks/useSubmissions";
import { pressButton } from "@/tests/support/actions";
import {
  advanceTime,
  api,
  restartApp,
  services,
  setForeground,
  setOnline,
} from "@/tests/support/app";
import {
  markAttendance,
  markAttendanceOffline,
  renderAttendanceForm,
} from "@/tests/support/attendance";
import { failStorageWrites } from "@/tests/support/storage";
import { NOW } from "@/tests/support/times";
import { HOUR_MS } from "@/utils/dates";

const OPERATION = "POST /attendance";

const getHeading = (name) => screen.getByRole("heading", { name });

const respondUnavailable = () => createErrorResponse(503, "database_unavailable");

const respondRateLimited = () => ({
  ...createErrorResponse(429, "rate_limit_exceeded"),
  headers: { "retry-after": "60" },
});

const stallRequest = () => new Promise(() => {});

const dropResponse = (getResponse) => {
  getResponse();
  throw new Error("Network Error");
};

const createOutOfRangeResponse = (offset) =>
  createResponse(
    {
      code: "recorded_at_out_of_range",
      message: `recordedAt is more than ${offset} the server time`,
      fieldErrors: { recordedAt: [`More than ${offset} the server time.`] },
    },
    422,
  );

/** Resolves with a function that removes the interceptor. */
const markInterceptedAttendance = async (interceptor) => {
  const restoreApi = api.intercept(OPERATION, interceptor);
  await renderAttendanceForm();
  await markAttendance();
  return restoreApi;
};

describe("delivery", () => {
  it("keeps a 23:58 recordedAt through a restart and an upload at 00:05", async () => {
    jest.setSystemTime(Date.parse("2027-01-11T23:58:00Z"));
    await markAttendanceOffline();
    await restartApp();
    jest.setSystemTime(Date.parse("2027-01-12T00:05:00Z"));

    await setOnline(true);

    expect(api.state.attendanceRecords).toMatchObject([
      { recordedAt: expect.stringContaining("2027-01-11T23:58:00") },
    ]);
  });

  describe.each([
    ["a Wi-Fi login page", () => createResponse("<html>Log in to Wi-Fi</html>")],
    ["a Wi-Fi gateway's JSON", () => createResponse({ captive: true })],
    ["a 503", respondUnavailable],
    ["a lost response", dropResponse],
  ])("after %s", (_name, interceptor) => {
    it("shows Waiting", async () => {
      await markInterceptedAttendance(interceptor);

      expect(getHeading("Waiting to send")).toBeOnTheScreen();
    });

    it("retries and stores one record with the original recordedAt", async () => {
      const restoreApi = await markInterceptedAttendance(interceptor);
      const { id, recordedAt } = api.listRequests(OPERATION)[0].body;
      restoreApi();

      await advanceTime(5000);

      expect(getHeading("Attendance recorded")).toBeOnTheScreen();
      expect(api.state.attendanceRecords).toMatchObject([{ id, recordedAt }]);
    });
  });

  it("retries when the app returns to the foreground", async () => {
    const restoreApi = await markInterceptedAttendance(respondUnavailable);
    await setForeground(false);
    restoreApi();

    await setForeground(true);

    expect(getHeading("Attendance recorded")).toBeOnTheScreen();
  });

  it("doubles the delay between retries", async () => {
    await markInterceptedAttendance(respondUnavailable);

    await advanceTime(5000 + 10_000 + 20_000);

    expect(api.listRequests(OPERATION)).toHaveLength(4);
  });

  it("sends nothing before Retry-After, even on foreground", async () => {
    await markInterceptedAttendance(respondRateLimited);
    await setForeground(false);
    await advanceTime(59_000);

    await setForeground(true);

    expect(api.listRequests(OPERATION)).toHaveLength(1);
  });

  it("retries after Retry-After", async () => {
    await markInterceptedAttendance(respondRateLimited);

    await advanceTime(60_000);

    expect(api.listRequests(OPERATION)).toHaveLength(2);
  });

  it("shows Waiting while the first request is stalled", async () => {
    await markInterceptedAttendance(stallRequest);

    await advanceTime(RESULT_TIMEOUT_MS);

    expect(getHeading("Waiting to send")).toBeOnTheScreen();
  });

  it.each([
    ["stalled", stallRequest],
    ["rejected", () => createErrorResponse(422, "course_archived")],
  ])("sends a submission that is queued behind a %s one", async (_name, respond) => {
    await markAttendanceOffline();
    await pressButton("Done");
    await markAttendance("7654321");
    api.intercept(OPERATION, (getResponse, { data }) =>
      JSON.parse(data).studentId === "7654321" ? getResponse() : respond(),
    );

    await setOnline(true);

    expect(api.state.attendanceRecords).toMatchObject([{ studentId: "7654321" }]);
  });
});

describe("the background task", () => {
  beforeEach(() => markAttendanceOffline());

  it("is enabled while a submission is pending", () => {
    expect(services.backgroundTask.setEnabled).toHaveBeenLastCalledWith(true);
  });

  it("is disabled once it is sent", async () => {
    await setOnline(true);

    expect(services.backgroundTask.setEnabled).toHaveBeenLastCalledWith(false);
  });
});

describe("rejection toast", () => {
  const rejectOnReconnect = () => {
    api.state.courses = [];
    return setOnline(true);
  };

  it("leads from another screen to the reason", async () => {
    await markAttendanceOffline();
    await restartApp("/news");
    await rejectOnReconnect();

    await pressButton("See why");

    expect(getHeading("That course is no longer listed")).toBeOnTheScreen();
  });

  it("is not shown over the submission's own result", async () => {
    await markAttendanceOffline();
    await advanceTime(RESULT_TIMEOUT_MS);

    await rejectOnReconnect();

    expect(screen.queryByRole("button", { name: "See why" })).not.toBeOnTheScreen();
  });
});

describe("after 24 hours", () => {
  const resumeNextDay = async () => {
    await setForeground(false);
    jest.setSystemTime(NOW + 25 * HOUR_MS);
    await setForeground(true);
  };

  it("confirms a submission whose response was lost", async () => {
    const restoreApi = await markInterceptedAttendance(dropResponse);
    restoreApi();

    await resumeNextDay();

    expect(getHeading("Attendance recorded")).toBeOnTheScreen();
  });

  it("expires a submission that the server finds too old", async () => {
    await markInterceptedAttendance(respondUnavailable);
    api.intercept(OPERATION, () => createOutOfRangeResponse("24 hours before"));

    await resumeNextDay();

    expect(getHeading("Not sent in time")).toBeOnTheScreen();
  });

  it("shows a submission as unconfirmed while still offline", async () => {
    await markAttendanceOffline();

    await resumeNextDay();

    expect(getHeading("Not confirmed")).toBeOnTheScreen();
  });
});

describe("phone faults", () => {
  it.each(["24 hours before", "5 minutes after"])(
    "reports a clock over %s the server's",
    async (offset) => {
      await markInterceptedAttendance(() => createOutOfRangeResponse(offset));

      expect(getHeading("Your phone's clock is wrong")).toBeOnTheScreen();
    },
  );

  it("reports full storage instead of Waiting when offline", async () => {
    failStorageWrites();

    await markAttendanceOffline();

    expect(getHeading("Couldn't save to this phone")).toBeOnTheScreen();
  });

  it("records attendance with full storage when online", async () => {
    failStorageWrites();
    await renderAttendanceForm();

    await markAttendance();

    expect(getHeading("Attendance recorded")).toBeOnTheScreen();
    expect(api.state.attendanceRecords).toHaveLength(1);
  });
});
