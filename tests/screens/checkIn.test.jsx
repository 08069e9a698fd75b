import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildEvent, buildUser } from "@/tests/factories/content";
import { enterText, pressButton, pressControl, selectOption } from "@/tests/support/actions";
import {
  advanceTime,
  api,
  renderApp,
  services,
  setForeground,
  setOnline,
} from "@/tests/support/app";
import {
  BLOCKED_PERMISSION,
  GRANTED_PERMISSION,
  setCameraPermission,
} from "@/tests/support/fakeCamera";
import { getOffsetTime } from "@/tests/support/times";
import { MINUTE_MS } from "@/utils/dates";

jest.mock("expo-camera", () => require("@/tests/support/fakeCamera"));

const CHECK_IN_CODE = "K7M4QX";
const EVENT = buildEvent({ startAt: "2027-01-11T09:00:00Z" });
const PAYLOAD = `checkin:${EVENT.id}:${CHECK_IN_CODE}`;

beforeEach(() => {
  setCameraPermission(GRANTED_PERMISSION);
  api.state.events = [EVENT];
  api.state.checkInCodesByEventId.set(EVENT.id, CHECK_IN_CODE);
});

const renderSignedInScanner = () => renderApp("/check-in", { user: buildUser() });

const scanCode = async (data = PAYLOAD) => {
  fireEvent(screen.getByTestId("camera"), "barcodeScanned", { data });
  await advanceTime();
};

const getHeading = (name) => screen.getByRole("heading", { name });

describe("scanning", () => {
  it("checks a linked student in without another step", async () => {
    await renderSignedInScanner();

    await scanCode();

    expect(getHeading("You're checked in")).toBeOnTheScreen();
    expect(api.state.checkIns).toMatchObject([{ studentId: "1234567", verified: true }]);
  });

  it.each([
    ["a guest", undefined],
    ["an unlinked account", buildUser({ studentId: null })],
  ])("asks %s for a student ID", async (_name, user) => {
    await renderApp("/check-in", { user });
    await scanCode();

    await enterText("Student ID", "0045678");
    await pressButton("Check in");

    expect(getHeading("You're checked in")).toBeOnTheScreen();
    expect(api.state.checkIns).toMatchObject([{ studentId: "0045678" }]);
  });

  it("starts from an event's detail", async () => {
    await renderApp(`/events/${EVENT.id}`, { user: buildUser() });
    await pressButton("Check in");

    await scanCode();

    expect(getHeading("You're checked in")).toBeOnTheScreen();
  });

  it("makes one request and one result from five reports before a render", async () => {
    await renderSignedInScanner();
    const { onBarcodeScanned } = screen.getByTestId("camera").props;

    act(() => {
      for (let index = 0; index < 5; index += 1) onBarcodeScanned({ data: PAYLOAD });
    });
    await advanceTime();

    expect(api.listRequests("POST /checkins")).toHaveLength(1);
    expect(screen.getAllByText("You're checked in", { includeHiddenElements: true })).toHaveLength(
      1,
    );
  });

  it("refuses a scan at 08:58 and accepts one at 09:01", async () => {
    jest.setSystemTime(Date.parse("2027-01-11T08:58:00Z"));
    await renderSignedInScanner();
    await scanCode();
    expect(getHeading("Check-in isn't open yet")).toBeOnTheScreen();

    await advanceTime(3 * MINUTE_MS);
    await pressButton("Try again");
    await scanCode();

    expect(getHeading("You're checked in")).toBeOnTheScreen();
  });

  it("reports a second scan as already checked in", async () => {
    await renderSignedInScanner();
    await scanCode();
    await pressButton("Close");

    await scanCode();

    expect(getHeading("Already checked in")).toBeOnTheScreen();
  });

  it("does not recognise a wrong code", async () => {
    await renderSignedInScanner();

    await scanCode(`checkin:${EVENT.id}:AAAAAA`);

    expect(getHeading("Code not recognised")).toBeOnTheScreen();
  });

  it("does not ask a guest for an ID when the event is unknown", async () => {
    await renderApp("/check-in");

    await scanCode(`checkin:${buildEvent().id}:${CHECK_IN_CODE}`);

    expect(getHeading("Code not recognised")).toBeOnTheScreen();
  });

  it("does not recognise or send another kind of QR code", async () => {
    await renderSignedInScanner();

    await scanCode("https://college.example/menu");

    expect(screen.getByRole("alert")).toHaveTextContent(/^Code not recognised/);
    expect(api.listRequests("POST /checkins")).toEqual([]);
  });

  it("keeps scanning after another kind of QR code", async () => {
    await renderSignedInScanner();
    await scanCode("https://college.example/menu");

    await scanCode();

    expect(getHeading("You're checked in")).toBeOnTheScreen();
  });

  it("goes to Home when the student is done", async () => {
    await renderSignedInScanner();
    await scanCode();

    await pressButton("Done");

    expect(screen).toHavePathname("/");
  });
});

describe("offline", () => {
  it("queues a scan of an event that is not cached, and names it on reconnect", async () => {
    api.state.events = [];
    await renderSignedInScanner();
    await setOnline(false);
    api.state.events = [EVENT];
    await scanCode();
    expect(getHeading("Waiting to send")).toBeOnTheScreen();

    await setOnline(true);

    expect(getHeading("You're checked in")).toBeOnTheScreen();
    expect(screen.getByText(EVENT.title)).toBeOnTheScreen();
  });

  it("warns that a scan before the opening time may not count", async () => {
    jest.setSystemTime(Date.parse("2027-01-11T08:58:00Z"));
    await renderSignedInScanner();
    await setOnline(false);

    await scanCode();

    expect(screen.getByText(/Opens today at 09:00, so this may not count/)).toBeOnTheScreen();
  });
});

describe("camera", () => {
  it("reads only QR codes", async () => {
    await renderApp("/check-in");

    expect(screen.getByTestId("camera")).toHaveProp("barcodeScannerSettings", {
      barcodeTypes: ["qr"],
    });
  });

  it("is unmounted when the tab loses focus", async () => {
    await renderApp("/check-in");

    await pressControl("tab", "News");

    expect(screen.queryByTestId("camera", { includeHiddenElements: true })).toBeNull();
  });

  it("turns the torch on", async () => {
    await renderApp("/check-in");

    await pressControl("switch", "Torch");

    expect(screen.getByTestId("camera")).toHaveProp("enableTorch", true);
  });

  it("links to Settings when permission is denied", async () => {
    setCameraPermission(BLOCKED_PERMISSION);
    await renderApp("/check-in");

    await pressButton("Open Settings");

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it("starts when the student returns from allowing it in Settings", async () => {
    setCameraPermission(BLOCKED_PERMISSION);
    await renderApp("/check-in");
    await setForeground(false);
    setCameraPermission(GRANTED_PERMISSION);

    await setForeground(true);

    expect(screen.getByTestId("camera")).toBeOnTheScreen();
  });

  it("reports a failure to start", async () => {
    await renderApp("/check-in");

    fireEvent(screen.getByTestId("camera"), "mountError", { message: "Camera is in use" });

    expect(getHeading("Camera didn't start")).toBeOnTheScreen();
  });
});

describe("manual entry", () => {
  const enterCode = async (code) => {
    await enterText("Check-in code", code);
    await pressButton("Check in");
  };

  it("accepts a lowercase, spaced code for the only open event when permission is denied", async () => {
    setCameraPermission(BLOCKED_PERMISSION);
    await renderSignedInScanner();
    await pressButton("Type the code");

    await enterCode("k7m 4qx");

    expect(getHeading("You're checked in")).toBeOnTheScreen();
  });

  it("checks a guest in to the picked event", async () => {
    api.state.events.unshift(
      buildEvent({ title: "Game jam", startAt: getOffsetTime({ hours: -1 }) }),
    );
    await renderApp("/check-in/code");
    await selectOption("Event", EVENT.id);
    await enterText("Student ID", "0045678");

    await enterCode(CHECK_IN_CODE);

    expect(api.state.checkIns).toMatchObject([{ eventId: EVENT.id, studentId: "0045678" }]);
  });

  it.each(["K7M4Q", "K7M4QXA"])("refuses the code %s for its length", async (code) => {
    await renderApp("/check-in/code", { user: buildUser() });

    await enterCode(code);

    expect(screen.getByRole("alert")).toHaveTextContent("Enter the 6-character code");
  });

  it("keeps a wrong code for the student to correct", async () => {
    await renderApp("/check-in/code", { user: buildUser() });
    await enterCode("K7M4QA");

    await pressButton("Try again");

    expect(screen.getByLabelText("Check-in code")).toHaveDisplayValue("K7M4QA");
  });
});
