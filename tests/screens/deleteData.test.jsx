import { act, fireEvent, screen } from "@testing-library/react-native";

import { PERSISTED_STORES } from "@/stores/persistedStores";
import { useSessionStore } from "@/stores/session";
import { countTicketDrafts, editDraft } from "@/stores/ticketDrafts";
import { pressButton } from "@/tests/support/actions";
import {
  advanceTime,
  api,
  readStorage,
  renderApp,
  restartApp,
  setOnline,
} from "@/tests/support/app";
import { failStorageWrites } from "@/tests/support/storage";
import { failOperation, receiveSocketEvent, renderWithTicket } from "@/tests/support/tickets";

const SUCCESS_MESSAGE = "Your data has been deleted";

const deleteData = async () => {
  await pressButton("Delete my data");
  fireEvent.press(screen.getByLabelText("Delete my data"));
  await advanceTime();
};

const expectFailure = (expectedReason) => {
  expect(screen.getByText(/couldn't finish deleting/)).toHaveTextContent(expectedReason);
  expect(screen.queryByText(SUCCESS_MESSAGE)).toBeNull();
};

describe("for a student", () => {
  beforeEach(() => renderWithTicket({ url: "/settings" }));

  it("deletes the account's data and signs out", async () => {
    await deleteData();

    expect(api.state.tickets).toEqual([]);
    expect(screen.getByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Sign in/ })).toBeOnTheScreen();
  });

  it("removes the account from storage", async () => {
    const { token, userId } = useSessionStore.getState();

    await deleteData();

    expect(await readStorage()).not.toMatch(new RegExp(`Amara|${token}|${userId}`));
  });

  it("removes ticket drafts from memory", async () => {
    editDraft(api.state.tickets[0].id, { body: "A private matter" });

    await deleteData();

    expect(countTicketDrafts()).toBe(0);
  });

  it("deletes nothing when cancelled", async () => {
    await pressButton("Delete my data");

    await pressButton("Keep my data");

    expect(api.state.tickets).toHaveLength(1);
    expect(screen.queryByText("Delete your data?")).toBeNull();
  });

  it("shows a server failure and stays signed in", async () => {
    failOperation("DELETE /me");

    await deleteData();

    expectFailure(/Can't reach the server/);
    expect(screen.getByText("Amara Okafor")).toBeOnTheScreen();
  });

  it("offers a sign-in instead of a guest's deletion after a 401", async () => {
    api.state.usersByToken.clear();

    await deleteData();

    expectFailure(/signed out/);
    expect(screen.getByLabelText("Sign in")).toBeOnTheScreen();
  });

  it("succeeds when a concurrent request's 401 precedes the response", async () => {
    api.intercept("DELETE /me", (getResponse) => {
      const response = getResponse();
      return new Promise((resolve) => setTimeout(resolve, 1000, response));
    });
    await deleteData();
    await receiveSocketEvent("connect");

    await advanceTime(1000);

    expect(screen.getByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
  });
});

describe("for a guest", () => {
  beforeEach(() => renderApp("/settings"));

  it("deletes the notification preferences and no account", async () => {
    await deleteData();

    expect(api.listRequests("DELETE /notification-preferences")).toHaveLength(1);
    expect(api.listRequests("DELETE /me")).toEqual([]);
    expect(screen.getByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
  });

  it("overwrites every persisted store except the session", async () => {
    for (const store of PERSISTED_STORES.filter((other) => other !== useSessionStore)) {
      await act(() => store.setState({ personalValue: "A private matter" }));
    }
    expect(await readStorage()).toContain("A private matter");

    await deleteData();

    expect(await readStorage()).not.toContain("A private matter");
  });

  it("keeps the device ID", async () => {
    const expectedDeviceId = useSessionStore.getState().deviceId;

    await deleteData();
    await restartApp("/settings");

    expect(useSessionStore.getState().deviceId).toBe(expectedDeviceId);
  });

  it("shows a failure while offline", async () => {
    await setOnline(false);

    await deleteData();

    expectFailure(/Can't reach the server/);
  });

  it("shows a failure when storage cannot be written", async () => {
    failStorageWrites();

    await deleteData();

    expectFailure(/try again/);
  });
});
