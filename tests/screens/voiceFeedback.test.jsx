import { act, screen } from "@testing-library/react-native";

import { signOut } from "@/stores/accountLifecycle";
import { buildUser } from "@/tests/factories/content";
import { buildOutcome } from "@/tests/factories/voice";
import { enterText, pressButton, pressControl, selectOption } from "@/tests/support/actions";
import {
  advanceTime,
  api,
  readStorage,
  renderApp,
  restartApp,
  setOnline,
} from "@/tests/support/app";

const FEEDBACK_URL = "/voice?tab=feedback";
const FEEDBACK_TEXT = "Lab 4 is too cold.";
const ATTRIBUTION_TEXT = "Your feedback led to this";
const user = buildUser();

const listFeedbackRequests = () => api.listRequests("POST /feedback");

const listFeedbackIds = () => listFeedbackRequests().map(({ body }) => body.id);

const sendFeedback = async (text = FEEDBACK_TEXT) => {
  await selectOption("Topic", "Labs and equipment");
  await enterText("Your feedback", text);
  await pressButton("Send feedback");
};

const dropFeedbackResponses = () =>
  api.intercept("POST /feedback", () => Promise.reject(new Error("Network Error")));

const openLinkedOutcome = async () => {
  api.state.outcomes = [buildOutcome({ feedbackIds: listFeedbackIds() }), buildOutcome()];
  await restartApp("/voice?tab=outcomes");
};

describe("validation", () => {
  beforeEach(() => renderApp(FEEDBACK_URL));

  it("requires a topic", async () => {
    await enterText("Your feedback", FEEDBACK_TEXT);

    await pressButton("Send feedback");

    expect(screen.getByRole("alert")).toHaveTextContent("Choose a topic");
    expect(listFeedbackRequests()).toEqual([]);
  });

  it("refuses text under 10 characters", async () => {
    await sendFeedback("Too cold");

    expect(screen.getByRole("alert")).toHaveTextContent("Write at least 10 characters");
    expect(listFeedbackRequests()).toEqual([]);
  });

  it("reports text over 1,000 characters while typing", async () => {
    await enterText("Your feedback", "a".repeat(1001));

    expect(screen.getByRole("alert")).toHaveTextContent("Keep it to 1,000 characters");
  });

  it("counts trimmed code points", async () => {
    await enterText("Your feedback", " Cold 🥶 ");

    expect(screen.getByText("6 / 1,000")).toBeOnTheScreen();
  });
});

describe("anonymity", () => {
  it.each([
    ["a guest", undefined],
    ["a signed-in student", user],
  ])("sends no token or device ID by default for %s", async (_name, sender) => {
    await renderApp(FEEDBACK_URL, { user: sender });

    await sendFeedback();

    expect(listFeedbackRequests()).toMatchObject([
      { token: undefined, deviceId: undefined, body: { anonymous: true, text: FEEDBACK_TEXT } },
    ]);
  });

  it("makes no other request when anonymous feedback is sent", async () => {
    await renderApp(FEEDBACK_URL, { user });
    const requestedUrls = [];
    api.intercept("*", (getResponse, { url }) => {
      requestedUrls.push(url);
      return getResponse();
    });

    await sendFeedback();
    await advanceTime(5000);

    expect(requestedUrls).toEqual(["/feedback"]);
  });

  it("identifies the student when the toggle is off", async () => {
    await renderApp(FEEDBACK_URL, { user });
    await pressControl("switch", /Send anonymously/);

    await sendFeedback();

    expect(listFeedbackRequests()).toMatchObject([{ user, body: { anonymous: false } }]);
    expect(screen.getByText(/It was sent with your name/)).toBeOnTheScreen();
  });

  it("tells a guest that feedback is always anonymous", async () => {
    await renderApp(FEEDBACK_URL);

    expect(screen.getByText("Always anonymous")).toBeOnTheScreen();
    expect(screen.queryByRole("switch")).not.toBeOnTheScreen();
  });
});

describe("draft", () => {
  beforeEach(() => renderApp(FEEDBACK_URL));

  it("survives a change of tab", async () => {
    await enterText("Your feedback", FEEDBACK_TEXT);

    await pressControl("tab", "Polls");
    await pressControl("tab", "Feedback");

    expect(screen.getByLabelText("Your feedback")).toHaveDisplayValue(FEEDBACK_TEXT);
  });

  it("needs a confirmation to discard, from another tab too", async () => {
    await enterText("Your feedback", FEEDBACK_TEXT);
    await pressControl("tab", "Polls");

    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("needs no confirmation once it is sent", async () => {
    await sendFeedback();

    await pressButton("Done");

    expect(screen).toHavePathname("/");
  });

  it("is empty for the next feedback", async () => {
    await sendFeedback();

    await pressButton("Send more");

    expect(screen.getByLabelText("Your feedback")).toHaveDisplayValue("");
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  it("survives a failed send", async () => {
    await setOnline(false);

    await sendFeedback();

    expect(screen.getByRole("alert")).toHaveTextContent(/Can't reach the server/);
    expect(screen.getByLabelText("Your feedback")).toHaveDisplayValue(FEEDBACK_TEXT);
  });

  it("keeps its id for a retry", async () => {
    dropFeedbackResponses();
    await sendFeedback();

    await pressButton("Send feedback");

    const [firstId] = listFeedbackIds();
    expect(listFeedbackIds()).toEqual([firstId, firstId]);
  });

  it("gets a new id after an edit", async () => {
    dropFeedbackResponses();
    await sendFeedback();

    await sendFeedback("Lab 4 is far too cold.");

    expect(new Set(listFeedbackIds()).size).toBe(2);
  });
});

describe("outcome attribution", () => {
  it("marks only the outcome that the student's feedback led to", async () => {
    await renderApp(FEEDBACK_URL, { user });
    await sendFeedback();

    await openLinkedOutcome();

    expect(screen.getAllByText(ATTRIBUTION_TEXT)).toHaveLength(1);
  });

  it("marks the outcome after a lost response", async () => {
    await renderApp(FEEDBACK_URL);
    dropFeedbackResponses();
    await sendFeedback();

    await openLinkedOutcome();

    expect(screen.getByText(ATTRIBUTION_TEXT)).toBeOnTheScreen();
  });

  it("is hidden from a guest after the sender's session expires", async () => {
    await renderApp(FEEDBACK_URL, { user });
    await sendFeedback();
    api.state.usersByToken.clear();

    await openLinkedOutcome();

    expect(screen.getAllByText("We did")).toHaveLength(2);
    expect(screen.queryByText(ATTRIBUTION_TEXT)).not.toBeOnTheScreen();
  });

  it("is removed from storage at sign-out", async () => {
    await renderApp(FEEDBACK_URL, { user });
    await sendFeedback();

    act(signOut);

    expect(await readStorage()).not.toContain(listFeedbackIds()[0]);
  });
});
