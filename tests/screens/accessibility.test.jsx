import { act, isHiddenFromAccessibility, screen, within } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { Dimensions, ScrollView } from "react-native";

import { buildAttendanceRecord, buildCourse } from "@/tests/factories/attendance";
import {
  buildAnnouncement,
  buildDeadline,
  buildEvent,
  buildModule,
  buildUser,
} from "@/tests/factories/content";
import { buildClub, buildFaq, buildStaffContact } from "@/tests/factories/directory";
import {
  buildGrade,
  buildModuleProgress,
  buildProgress,
  buildResource,
} from "@/tests/factories/studies";
import { buildTask } from "@/tests/factories/tasks";
import { buildMessage, buildTicket } from "@/tests/factories/tickets";
import { buildClosedPoll, buildOutcome, buildPoll } from "@/tests/factories/voice";
import { enterText, pressButton, pressControl } from "@/tests/support/actions";
import { api, renderApp } from "@/tests/support/app";
import { markAttendance } from "@/tests/support/attendance";
import { GRANTED_PERMISSION, setCameraPermission } from "@/tests/support/fakeCamera";
import { attachFile } from "@/tests/support/tickets";
import { getOffsetTime } from "@/tests/support/times";

jest.mock("expo-camera", () => require("@/tests/support/fakeCamera"));

const user = buildUser();
const courseModule = buildModule();
const announcement = buildAnnouncement({ attachmentUrl: "https://college.example/list.pdf" });
const event = buildEvent();
const deadline = buildDeadline({ moduleId: courseModule.id });
const resource = buildResource({ moduleId: courseModule.id });
const club = buildClub();
const poll = buildPoll();
const personalTask = buildTask({ dueAt: getOffsetTime({ days: 1 }) });
const assignedTask = buildTask({ title: "Return the lab form", source: "assigned" });
const attachment = { id: randomUUID(), filename: "receipt.pdf", sizeBytes: 2048 };
const ticket = buildTicket({
  userId: user.id,
  messages: [buildMessage({ attachments: [attachment] })],
});
const checkInPayload = encodeURIComponent(`checkin:${event.id}:ABC123`);

// A case is { url, expectedText, isGuest?, interact? }. expectedText proves that the data loaded.
const CASES_BY_ROUTE = {
  "(auth)/sign-in/code": [
    { url: `/sign-in/code?email=${user.email}`, expectedText: "Check your email", isGuest: true },
  ],
  "(auth)/sign-in/index": [{ url: "/sign-in", expectedText: "College email", isGuest: true }],
  "(drawer)/(tabs)/calendar": [
    { url: "/calendar", expectedText: deadline.title },
    {
      url: "/calendar",
      expectedText: "Subscribe",
      interact: () => pressButton("Add to my calendar"),
    },
  ],
  "(drawer)/(tabs)/check-in": [{ url: "/check-in", expectedText: "Scan the event code" }],
  "(drawer)/(tabs)/index": [
    { url: "/", expectedText: "Your latest grade" },
    { url: "/", expectedText: user.displayName, interact: () => pressButton("Open menu") },
  ],
  "(drawer)/(tabs)/news": [{ url: "/news", expectedText: announcement.title }],
  "(drawer)/(tabs)/studies": [{ url: "/studies", expectedText: "Studying now" }],
  "+not-found": [{ url: "/unknown", expectedText: "Page not found" }],
  "announcements/[id]": [
    { url: `/announcements/${announcement.id}`, expectedText: "Open attachment" },
  ],
  "attendance/history": [{ url: "/attendance/history", expectedText: "Recorded" }],
  "attendance/index": [{ url: "/attendance", expectedText: "Session date" }],
  "attendance/result/[id]": [
    { url: "/attendance", expectedText: "Attendance recorded", interact: markAttendance },
  ],
  "check-in/code": [{ url: "/check-in/code", expectedText: "Student ID", isGuest: true }],
  "check-in/student-id": [
    { url: `/check-in/student-id?payload=${checkInPayload}`, expectedText: event.title },
  ],
  "clubs/[id]": [{ url: `/clubs/${club.id}`, expectedText: "Ask about this club" }],
  connect: [
    { url: "/connect", expectedText: club.name },
    { url: "/connect?tab=staff", expectedText: buildStaffContact().name },
    { url: "/connect?tab=help", expectedText: buildFaq().question },
    { url: "/connect?tab=contact", expectedText: "Call us" },
  ],
  "deadlines/[id]": [{ url: `/deadlines/${deadline.id}`, expectedText: "Remind me" }],
  "events/[id]/check-in": [{ url: `/events/${event.id}/check-in`, expectedText: "Type the code" }],
  "events/[id]/index": [{ url: `/events/${event.id}`, expectedText: "Remind me" }],
  grades: [{ url: "/grades", expectedText: courseModule.title }],
  "modules/[id]": [{ url: `/modules/${courseModule.id}`, expectedText: resource.title }],
  "modules/index": [{ url: "/modules", expectedText: courseModule.title }],
  "polls/[id]": [{ url: `/polls/${poll.id}`, expectedText: "Vote" }],
  progress: [{ url: "/progress", expectedText: courseModule.title }],
  resources: [{ url: "/resources", expectedText: resource.title }],
  search: [
    {
      url: "/search",
      expectedText: deadline.title,
      interact: () => enterText("Search Homerow", "database"),
    },
  ],
  settings: [
    { url: "/settings", expectedText: user.email },
    {
      url: "/settings",
      expectedText: "Keep my data",
      interact: () => pressButton("Delete my data"),
    },
  ],
  "tasks/[id]": [
    { url: `/tasks/${personalTask.id}`, expectedText: "Edit task" },
    { url: `/tasks/${assignedTask.id}`, expectedText: "Mark as done" },
  ],
  "tasks/index": [{ url: "/tasks", expectedText: personalTask.title }],
  "tasks/new": [{ url: "/tasks/new", expectedText: "Save task" }],
  "tickets/[id]": [{ url: `/tickets/${ticket.id}`, expectedText: attachment.filename }],
  "tickets/index": [{ url: "/tickets", expectedText: ticket.subject }],
  "tickets/new": [{ url: "/tickets/new", expectedText: "error.png", interact: attachFile }],
  voice: [
    { url: "/voice", expectedText: "Vote" },
    { url: "/voice?tab=feedback", expectedText: "Send anonymously" },
    { url: "/voice?tab=outcomes", expectedText: buildOutcome().weDid },
  ],
};

const isTextInput = (element) => element.type === "TextInput";

// A Pressable's host view has an onClick prop.
const listControls = () =>
  screen.UNSAFE_root.findAll(
    (element) =>
      typeof element.type === "string" &&
      Boolean(isTextInput(element) || element.props.onClick || element.props.onPress) &&
      !isHiddenFromAccessibility(element),
  );

/** A text input has its role from the platform, and its name only from a label. */
const describeControl = (element) => {
  const { props } = element;
  const label = props["aria-label"] ?? props.accessibilityLabel;
  if (isTextInput(element)) return { role: "textbox", name: label };
  const [firstText] = within(element).queryAllByText(/\S/);
  return { role: props.role ?? props.accessibilityRole, name: label ?? firstText?.props.children };
};

beforeEach(() => {
  setCameraPermission(GRANTED_PERMISSION);
  Object.assign(api.state, {
    announcements: [announcement, buildAnnouncement({ title: "Lab closed", category: "urgent" })],
    attendanceRecords: [buildAttendanceRecord()],
    clubs: [club],
    courses: [buildCourse()],
    deadlines: [deadline],
    events: [buildEvent({ title: "Open day", startAt: getOffsetTime({}) }), event],
    faqs: [buildFaq()],
    gradesByStudentId: { [user.studentId]: [buildGrade(courseModule)] },
    modules: [courseModule],
    outcomes: [buildOutcome()],
    polls: [poll, buildClosedPoll([3, 1])],
    progressByStudentId: { [user.studentId]: buildProgress([buildModuleProgress(courseModule)]) },
    resources: [resource],
    staffContacts: [buildStaffContact()],
    tasksByUserId: { [user.id]: [personalTask, assignedTask] },
    tickets: [ticket],
  });
});

it("has a case for every route", () => {
  const routes = readdirSync("app", { recursive: true })
    .filter((path) => path.endsWith(".jsx") && !path.endsWith("_layout.jsx"))
    .map((path) => path.replace(/\.jsx$/, ""));

  expect(Object.keys(CASES_BY_ROUTE).sort()).toEqual(routes.sort());
});

describe.each(Object.entries(CASES_BY_ROUTE))("%s", (_route, cases) => {
  it.each(cases)(
    "gives every control a role and a name when it shows $expectedText",
    async ({ url, expectedText, isGuest, interact }) => {
      await renderApp(url, isGuest ? {} : { user });
      await interact?.();
      expect(await screen.findByText(expectedText)).toBeOnTheScreen();

      const controls = listControls().map(describeControl);

      expect(controls).not.toEqual([]);
      expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
    },
  );
});

it("gives a ticked task's checkbox its title and checked state", async () => {
  await renderApp("/tasks", { user });

  await pressControl("checkbox", personalTask.title);

  expect(screen.getByRole("checkbox", { name: personalTask.title })).toBeChecked();
});

describe("with 200% text on a 320-point screen", () => {
  const initialWindow = Dimensions.get("window");
  const setWindow = (window) => act(() => Dimensions.set({ window }));
  beforeEach(() => setWindow({ ...initialWindow, width: 320, height: 568, fontScale: 2 }));
  afterEach(() => setWindow(initialWindow));

  it("scrolls the attendance form to a button whose label is not truncated", async () => {
    await renderApp("/attendance");

    const form = within(screen.UNSAFE_getAllByType(ScrollView).at(-1));

    expect(form.getByText("Mark attendance")).not.toHaveProp("numberOfLines");
  });
});
