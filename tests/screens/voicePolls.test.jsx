import { act, screen } from "@testing-library/react-native";

import { createErrorResponse } from "@/dev/fakeApi/responses";
import { signOut } from "@/stores/accountLifecycle";
import { buildUser } from "@/tests/factories/content";
import { buildClosedPoll, buildPoll, buildVote } from "@/tests/factories/voice";
import { pressButton, pressControl, pullToRefresh } from "@/tests/support/actions";
import { advanceTime, api, renderApp, restartApp, setOnline } from "@/tests/support/app";
import { getOffsetTime } from "@/tests/support/times";
import { MINUTE_MS } from "@/utils/dates";

const VOTE_OPERATION = "POST /polls/{id}/vote";
const poll = buildPoll();
const user = buildUser();

beforeEach(() => {
  api.state.polls = [poll];
});

const getOption = (name) => screen.getByRole("radio", { name });

const castVote = async (label) => {
  await pressControl("radio", label);
  await pressButton("Vote");
};

it("shows the results after a vote", async () => {
  api.state.votes = [buildVote(poll, 0), buildVote(poll, 1)];
  await renderApp("/voice");

  await castVote("Saturdays");

  expect(getOption("Saturdays, 67%, 2 votes")).toBeChecked();
  expect(getOption("Evenings, 33%, 1 vote")).toBeDisabled();
});

it("asks for an option before sending a vote", async () => {
  await renderApp("/voice");

  await pressButton("Vote");

  expect(screen.getByRole("alert")).toHaveTextContent("Choose an option");
  expect(api.listRequests(VOTE_OPERATION)).toEqual([]);
});

it("offers no vote while the caller's votes are loading", async () => {
  api.intercept("GET /votes", () => new Promise(() => {}));

  await renderApp("/voice");

  expect(getOption("Evenings")).toBeDisabled();
  expect(screen.queryByRole("button", { name: "Vote" })).not.toBeOnTheScreen();
});

it("shows cached polls after an offline launch", async () => {
  await renderApp("/voice");
  await setOnline(false);

  await restartApp("/voice");

  expect(screen.getByRole("heading", { name: poll.question })).toBeOnTheScreen();
  expect(screen.getByText("Reconnect to vote or to see your vote.")).toBeOnTheScreen();
});

it("keeps the selection when an offline vote fails", async () => {
  await renderApp("/voice");
  await setOnline(false);

  await castVote("Saturdays");

  expect(screen.getByRole("alert")).toHaveTextContent(/Can't reach the server/);
  expect(getOption("Saturdays")).toBeChecked();
});

it("keeps a vote when an older /votes response arrives after it", async () => {
  await renderApp("/voice");
  let sendResponse;
  api.intercept("GET /votes", (getResponse) => {
    const response = getResponse();
    return new Promise((resolve) => (sendResponse = () => resolve(response)));
  });
  await pullToRefresh();
  await castVote("Saturdays");

  sendResponse();
  await advanceTime();

  expect(getOption(/Saturdays, 100%/)).toBeChecked();
});

it("shows the stored vote after a 409", async () => {
  await renderApp("/voice", { user });
  api.state.votes = [buildVote(poll, 0, user.id)];

  await castVote("Saturdays");

  expect(getOption(/Evenings/)).toBeChecked();
  expect(screen.getByText(/A vote has already been cast/)).toBeOnTheScreen();
});

it("offers a guest a sign-in after a 409 with no vote to show", async () => {
  api.intercept(VOTE_OPERATION, () => createErrorResponse(409, "vote_duplicate"));
  await renderApp("/voice");

  await castVote("Saturdays");

  expect(screen.getByText(/Someone has already voted on this phone/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

it.each([
  ["stored", true],
  ["unsent", false],
])("hides an account's %s choice after sign-out", async (_name, isOnline) => {
  await renderApp("/voice", { user });
  await setOnline(isOnline);
  await castVote("Saturdays");

  act(signOut);
  await advanceTime();

  expect(getOption("Saturdays")).not.toBeChecked();
});

it("shows the results of a closed poll without a vote", async () => {
  api.state.polls = [buildClosedPoll([3, 1])];

  await renderApp("/voice");

  expect(getOption("Evenings, 75%, 3 votes")).toBeDisabled();
});

it("stops offering a vote when the poll closes on screen", async () => {
  api.state.polls = [buildPoll({ closesAt: getOffsetTime({ minutes: 1 }) })];
  await renderApp("/voice");

  await advanceTime(MINUTE_MS);

  expect(getOption("Evenings")).toBeDisabled();
  expect(screen.getByText("Closed today")).toBeOnTheScreen();
});

it("says why a vote was refused after staff closed the poll", async () => {
  await renderApp("/voice");
  api.state.polls = [buildClosedPoll([3, 1], { id: poll.id })];
  api.intercept(VOTE_OPERATION, () => createErrorResponse(403, "poll_closed"));

  await castVote("Saturdays");

  expect(screen.getByText("This poll has closed.")).toBeOnTheScreen();
  expect(getOption(/Saturdays, 25%/)).not.toBeChecked();
});

it("asks for a new selection after staff replaced the options", async () => {
  await renderApp("/voice");
  api.state.polls = [buildPoll({ id: poll.id })];
  api.intercept(VOTE_OPERATION, () => createErrorResponse(422, "validation_failed"));

  await castVote("Saturdays");

  expect(screen.getByRole("alert")).toHaveTextContent("Choose an option");
});

it("labels a survey", async () => {
  api.state.polls = [buildPoll({ kind: "survey" })];

  await renderApp("/voice");

  expect(screen.getByText("Survey")).toBeOnTheScreen();
});

it("opens a poll from Home", async () => {
  await renderApp();

  await pressButton(/When should the open lab run/);

  expect(screen).toHavePathname(`/polls/${poll.id}`);
  expect(getOption("Evenings")).toBeEnabled();
});

it("omits closed polls from Home", async () => {
  api.state.polls = [buildClosedPoll([3, 1])];

  await renderApp();

  expect(screen.getByText("No open polls")).toBeOnTheScreen();
});

it("counts only open polls without a vote in the drawer", async () => {
  api.state.polls = [poll, buildPoll(), buildClosedPoll([3, 1])];
  api.state.votes = [buildVote(poll, 0, user.id)];
  await renderApp("/", { user });

  await pressButton("Open menu");

  expect(screen.getByRole("link", { name: /Voice/ })).toHaveTextContent(/1 poll$/);
});

it("says that an unlisted poll was removed", async () => {
  await renderApp(`/polls/${buildPoll().id}`);

  expect(screen.getByText("This was removed")).toBeOnTheScreen();
});
