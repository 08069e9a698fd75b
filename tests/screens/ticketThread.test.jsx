import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildUser } from "@/tests/factories/content";
import { buildMessage } from "@/tests/factories/tickets";
import { completeSignIn, enterText, pressButton } from "@/tests/support/actions";
import { advanceTime, api, setForeground } from "@/tests/support/app";
import {
  failOperation,
  receiveSocketEvent,
  receiveStaffReply,
  renderWithTicket,
  sendReply,
  storeStaffReply,
} from "@/tests/support/tickets";

const REPLY_OPERATION = "POST /tickets/{id}/messages";

const listReplyIds = () => api.listRequests(REPLY_OPERATION).map(({ body }) => body.id);

const openSettings = async () => {
  act(() => router.push("/settings"));
  await advanceTime();
};

describe("reading", () => {
  it("renders the newest messages of a long thread, and not the oldest", async () => {
    const messages = Array.from({ length: 500 }, (_, index) =>
      buildMessage({ body: `Message ${index}` }),
    );

    await renderWithTicket({ messages });

    expect(screen.getByText("Message 499")).toBeOnTheScreen();
    expect(screen.queryByText("Message 0")).toBeNull();
  });

  it("shows a staff reply when its socket event arrives", async () => {
    const { ticket } = await renderWithTicket();

    await receiveStaffReply(ticket, "It's unlocked now.");

    expect(screen.getByText("It's unlocked now.")).toBeOnTheScreen();
  });

  it("shows a missed reply when the socket reconnects", async () => {
    const { ticket } = await renderWithTicket();
    storeStaffReply(ticket, "It's unlocked now.");

    await receiveSocketEvent("connect");

    expect(screen.getByText("It's unlocked now.")).toBeOnTheScreen();
  });

  it("shows a reply that arrives during the thread's first request", async () => {
    const restoreApi = api.intercept("GET /tickets/{id}", () => new Promise(() => {}));
    const { ticket } = await renderWithTicket();
    restoreApi();

    await receiveStaffReply(ticket, "It's unlocked now.");

    expect(screen.getByText("It's unlocked now.")).toBeOnTheScreen();
  });

  it("explains that a ticket belongs to another account", async () => {
    await renderWithTicket({ userId: buildUser().id });

    expect(screen.getByText("This ticket belongs to another account.")).toBeOnTheScreen();
  });

  it("shows the removed state for a deleted ticket", async () => {
    await renderWithTicket();
    api.state.tickets = [];

    await receiveSocketEvent("connect");

    expect(screen.getByText("This was removed")).toBeOnTheScreen();
  });
});

describe("marking as read", () => {
  it("marks a reply as read when the thread opens", async () => {
    const { ticket } = await renderWithTicket({ hasUnreadReply: true });

    expect(ticket.hasUnreadReply).toBe(false);
  });

  it("leaves a reply unread until a covering screen closes", async () => {
    const { ticket } = await renderWithTicket();
    await openSettings();
    await receiveStaffReply(ticket);
    expect(ticket.hasUnreadReply).toBe(true);

    await pressButton("Back");

    expect(ticket.hasUnreadReply).toBe(false);
  });

  it("leaves a reply unread while the app is in the background", async () => {
    const { ticket } = await renderWithTicket();
    await setForeground(false);

    await receiveStaffReply(ticket);

    expect(ticket.hasUnreadReply).toBe(true);
  });
});

describe("replying", () => {
  it("moves a sent reply from the composer to the thread", async () => {
    await renderWithTicket();

    await sendReply("That worked");

    expect(screen.getByText("That worked")).toBeOnTheScreen();
    expect(screen.getByLabelText("Reply")).toHaveDisplayValue("");
  });

  it("shows a reply as sending until the server answers", async () => {
    await renderWithTicket();
    api.intercept(REPLY_OPERATION, () => new Promise(() => {}));

    await sendReply("That worked");

    expect(screen.getByText("Sending…")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send reply" })).toBeDisabled();
  });

  it("refuses a blank reply", async () => {
    await renderWithTicket();

    await sendReply("  ");

    expect(screen.getByRole("alert")).toHaveTextContent("Write a message");
  });

  it("keeps the draft of a failed reply", async () => {
    await renderWithTicket();
    failOperation(REPLY_OPERATION);

    await sendReply("That worked");

    expect(screen.getByText("Not sent. Can't reach the server")).toBeOnTheScreen();
    expect(screen.getByLabelText("Reply")).toHaveDisplayValue("That worked");
  });

  it("retries with the same id", async () => {
    await renderWithTicket();
    failOperation(REPLY_OPERATION);
    await sendReply("That worked");

    await pressButton("Retry sending");

    const [firstId] = listReplyIds();
    expect(listReplyIds()).toEqual([firstId, firstId]);
  });

  it("sends an edited draft with a new id", async () => {
    await renderWithTicket();
    failOperation(REPLY_OPERATION);
    await sendReply("That worked");

    await sendReply("That worked, thanks");

    expect(new Set(listReplyIds()).size).toBe(2);
  });

  it("discards the draft of a stored reply whose response was lost", async () => {
    await renderWithTicket();
    api.intercept(REPLY_OPERATION, (getResponse) => {
      getResponse();
      throw new Error("Network Error");
    });
    await sendReply("That worked");

    await receiveSocketEvent("connect");

    expect(screen.getByLabelText("Reply")).toHaveDisplayValue("");
    expect(screen.queryByText(/Not sent/)).toBeNull();
  });
});

describe("drafts and sessions", () => {
  it("restores the draft when the same account signs in after a 401", async () => {
    const { user } = await renderWithTicket();
    api.state.usersByToken.clear();
    await sendReply("That worked");
    await pressButton("Sign in");

    await completeSignIn(user);

    expect(screen.getByLabelText("Reply")).toHaveDisplayValue("That worked");
  });

  it("discards the draft when another account signs in after a 401", async () => {
    await renderWithTicket({ url: "/tickets/new" });
    await enterText("Message", "A private matter");
    api.state.usersByToken.clear();
    await receiveSocketEvent("connect");
    await pressButton("Sign in");

    await completeSignIn(buildUser({ email: "r.dubois@college.example" }));

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
  });

  it("warns about a draft before signing out", async () => {
    await renderWithTicket();
    await enterText("Reply", "That worked");
    await openSettings();

    await pressButton("Sign out");

    expect(screen.getByText("You have unsent work")).toBeOnTheScreen();
  });
});

describe("closing", () => {
  it("closes a ticket", async () => {
    await renderWithTicket();

    await pressButton("Close ticket");

    expect(screen.getByText(/Send a reply to reopen it/)).toBeOnTheScreen();
  });

  it("reports a failure to close", async () => {
    await renderWithTicket();
    failOperation("POST /tickets/{id}/close");

    await pressButton("Close ticket");

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't close the ticket/);
  });

  it("reopens a closed ticket with a reply", async () => {
    await renderWithTicket({ status: "closed" });

    await sendReply("It's locked again");

    expect(screen.getByText("Open")).toBeOnTheScreen();
  });
});
