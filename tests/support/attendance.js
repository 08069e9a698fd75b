import { buildCourse } from "@/tests/factories/attendance";

import { enterText, pressButton, selectOption } from "./actions";
import { api, renderApp, setOnline } from "./app";

export const renderAttendanceForm = (options) => {
  api.state.courses = [buildCourse()];
  return renderApp("/attendance", options);
};

export const markAttendance = async (studentId = "1234567") => {
  await enterText("Student ID", studentId);
  await selectOption("Course", api.state.courses[0].id);
  await pressButton("Mark attendance");
};

export const markAttendanceOffline = async (options) => {
  await renderAttendanceForm(options);
  await setOnline(false);
  await markAttendance();
};
