import { act, screen, within } from "@testing-library/react-native";
import { Dimensions, ScrollView } from "react-native";

import { createErrorResponse } from "@/dev/fakeApi/responses";
import { buildAttendanceRecord, buildCourse } from "@/tests/factories/attendance";
import { buildUser } from "@/tests/factories/content";
import { pressButton, pressControl, pullToRefresh } from "@/tests/support/actions";
import { api, renderApp, restartApp, setOnline } from "@/tests/support/app";
import {
  markAttendance,
  markAttendanceOffline,
  renderAttendanceForm,
} from "@/tests/support/attendance";

jest.mock("expo-camera", () => require("@/tests/support/fakeCamera"));

describe("form", () => {
  const initialWindow = Dimensions.get("window");
  afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

  it("records attendance and confirms it", async () => {
    await renderAttendanceForm();

    await markAttendance("0045678");

    expect(screen.getByRole("heading", { name: "Attendance recorded" })).toBeOnTheScreen();
    expect(api.state.attendanceRecords).toMatchObject([{ studentId: "0045678" }]);
  });

  it("opens from the Check in tab with today's date", async () => {
    api.state.courses = [buildCourse()];
    await renderApp("/check-in");

    await pressControl("tab", "Class attendance");

    expect(screen.getByText("Today, Monday 11 January")).toBeOnTheScreen();
  });

  it("pre-fills a signed-in student's ID", async () => {
    await renderAttendanceForm({ user: buildUser() });

    expect(screen.getByLabelText("Student ID")).toHaveDisplayValue("1234567");
  });

  it.each(["", "123456", "12345678", "123456a", "١٢٣٤٥٦٧"])(
    "refuses the student ID %j",
    async (studentId) => {
      await renderAttendanceForm();

      await markAttendance(studentId);

      expect(screen.getByRole("alert")).toHaveTextContent("Enter your 7-digit student ID");
      expect(api.listRequests("POST /attendance")).toEqual([]);
    },
  );

  it("requires a course", async () => {
    await renderAttendanceForm({ user: buildUser() });

    await pressButton("Mark attendance");

    expect(screen.getByRole("alert")).toHaveTextContent("Choose the course you're attending");
  });

  it("remembers a guest's ID and course after a restart", async () => {
    await renderAttendanceForm();
    await markAttendance("0045678");
    await restartApp("/attendance");

    await pressButton("Mark attendance");

    expect(api.listRequests("POST /attendance")[1].body).toMatchObject({
      studentId: "0045678",
      courseId: api.state.courses[0].id,
    });
  });

  it("works offline with the courses cached at an earlier launch", async () => {
    api.state.courses = [buildCourse()];
    await renderApp("/");
    await setOnline(false);
    await restartApp("/attendance");

    await markAttendance();

    expect(screen.getByRole("heading", { name: "Waiting to send" })).toBeOnTheScreen();
  });

  it("scrolls to an untruncated button at 200% text on a 320-point screen", async () => {
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });

    await renderAttendanceForm();

    const label = within(screen.UNSAFE_getAllByType(ScrollView).at(-1)).getByText(
      "Mark attendance",
    );
    expect(label).not.toHaveProp("numberOfLines");
  });
});

describe("history", () => {
  it("shows a pending submission as Waiting", async () => {
    await markAttendanceOffline();

    await pressButton("Done");

    expect(screen.getByRole("button", { name: /CS104/ })).toHaveTextContent(/Waiting/);
  });

  it("keeps a rejected submission with its reason", async () => {
    await markAttendanceOffline();
    api.state.courses = [];
    await setOnline(true);

    await restartApp("/attendance/history");

    expect(screen.getByRole("button", { name: /CS104/ })).toHaveTextContent(
      /That course is no longer listed/,
    );
  });

  it("opens a pending submission's result", async () => {
    await markAttendanceOffline();
    await restartApp("/attendance/history");

    await pressButton(/CS104/);

    expect(screen.getByRole("heading", { name: "Waiting to send" })).toBeOnTheScreen();
  });

  it("lists the server's records and this phone's once each, newest first", async () => {
    api.state.attendanceRecords = [buildAttendanceRecord()];
    await renderAttendanceForm({ user: buildUser() });
    await markAttendance();
    await pressButton("Done");

    await pressButton("See all");

    expect(screen.getAllByText(/^CS10/).map(({ props }) => props.children)).toEqual([
      "CS104 Database Design",
      "CS105 Computer Networks",
    ]);
  });

  it("shows no time for a record that staff added", async () => {
    api.state.attendanceRecords = [buildAttendanceRecord({ addedByStaff: true })];

    await renderApp("/attendance/history", { user: buildUser() });

    expect(screen.getByText("Class · Added by staff")).toBeOnTheScreen();
  });

  it("stops showing a record that staff removed", async () => {
    await renderAttendanceForm({ user: buildUser() });
    await markAttendance();
    await restartApp("/attendance/history");
    api.state.attendanceRecords = [];

    await pullToRefresh();

    expect(screen.getByText("No attendance yet")).toBeOnTheScreen();
  });

  it("lists this phone's submissions when the server's records are unavailable", async () => {
    api.intercept("GET /me/attendance", () => createErrorResponse(503, "database_unavailable"));
    await renderAttendanceForm({ user: buildUser() });
    await markAttendance();

    await restartApp("/attendance/history");

    expect(screen.getByText("CS104 Database Design")).toBeOnTheScreen();
    expect(screen.getByText(/Can't reach the server/)).toBeOnTheScreen();
  });

  it("requests no records when a guest refreshes", async () => {
    await renderApp("/attendance/history");

    await pullToRefresh();

    expect(api.listRequests("GET /me/attendance")).toEqual([]);
  });
});
