import { screen } from "@testing-library/react-native";

import { createErrorResponse } from "@/dev/fakeApi/responses";
import { buildUser } from "@/tests/factories/content";
import { completeSignIn, pressButton } from "@/tests/support/actions";
import { advanceTime, api, readStorage, restartApp } from "@/tests/support/app";
import {
  markAttendance,
  markAttendanceOffline,
  renderAttendanceForm,
} from "@/tests/support/attendance";
import { MINUTE_MS } from "@/utils/dates";

const OPERATION = "POST /attendance";

const user = buildUser();

const markAttendanceWithRevokedToken = async () => {
  await renderAttendanceForm({ user });
  api.state.usersByToken.clear();
  await markAttendance();
};

it("sends a submission that got a 401 when its account signs in again", async () => {
  await markAttendanceWithRevokedToken();

  await pressButton("Sign in");
  await completeSignIn(user);

  expect(api.state.attendanceRecords).toMatchObject([{ verified: true }]);
});

it("does not retry that submission as a guest", async () => {
  await markAttendanceWithRevokedToken();

  await advanceTime(MINUTE_MS);

  expect(api.listRequests(OPERATION)).toHaveLength(1);
});

it("does not send that submission with another account's token", async () => {
  await markAttendanceWithRevokedToken();

  await pressButton("Sign in");
  await completeSignIn(buildUser({ email: "b.lee@college.example", studentId: "7654321" }));
  await advanceTime(MINUTE_MS);

  expect(api.listRequests(OPERATION)).toHaveLength(1);
});

it("sends a guest's submission without the token of a later sign-in", async () => {
  const restoreApi = api.intercept(OPERATION, () =>
    createErrorResponse(503, "database_unavailable"),
  );
  await renderAttendanceForm();
  await markAttendance();
  await restartApp("/sign-in");
  restoreApi();

  await completeSignIn(user);

  expect(api.state.attendanceRecords).toMatchObject([{ verified: false }]);
});

it("warns about a pending submission before sign-out", async () => {
  await markAttendanceOffline({ user });
  await restartApp("/settings");

  await pressButton("Sign out");

  expect(screen.getByText("You have unsent work")).toBeOnTheScreen();
});

it("removes the account's submissions from storage on sign-out", async () => {
  await markAttendanceOffline({ user });
  await restartApp("/settings");
  await pressButton("Sign out");

  await pressButton("Sign out anyway");

  expect(await readStorage()).not.toContain(user.studentId);
});
