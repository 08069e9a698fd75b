import { once } from "node:events";
import { io } from "socket.io-client";

import { signInThroughApi, STUDENT_EMAIL, UNLINKED_EMAIL } from "./support/api";
import { test as baseTest, expect } from "./support/fixtures";
import { createTicket, postReply } from "./support/tickets";

const test = baseTest.extend({
  /** connectSocket(token) resolves with a function that lists the ticket events received so far. */
  connectSocket: async ({ server, staff }, provide) => {
    const sockets = [];
    await provide(async (token) => {
      const socket = io(server.url, { transports: ["websocket"], auth: { token }, forceNew: true });
      const ticketEvents = [];
      sockets.push(socket);
      socket.on("ticket:changed", (payload) => ticketEvents.push(payload));
      await once(socket, "connect");

      // A socket receives events in order, so a later broadcast proves that none is still in flight.
      return async () => {
        await Promise.all([
          once(socket, "notifications:changed"),
          staff.post("/admin/announcements", { title: "Lab", body: "Closed", category: "urgent" }),
        ]);
        return ticketEvents;
      };
    });
    for (const socket of sockets) socket.disconnect();
  },
});

test("only the owner's socket receives a ticket's events", async ({
  server,
  staff,
  connectSocket,
}) => {
  const owner = await signInThroughApi(server, STUDENT_EMAIL);
  const otherStudent = await signInThroughApi(server, UNLINKED_EMAIL);
  const ticket = await createTicket(owner);
  const listOwnerEvents = await connectSocket(owner.token);
  const listOtherStudentEvents = await connectSocket(otherStudent.token);
  const listGuestEvents = await connectSocket(null);

  await postReply(staff, ticket);

  expect(await listOwnerEvents()).toEqual([{ ticketId: ticket.id }]);
  expect(await listOtherStudentEvents()).toEqual([]);
  expect(await listGuestEvents()).toEqual([]);
});

test("a connected socket stops receiving events when its token is revoked", async ({
  server,
  staff,
  connectSocket,
}) => {
  const owner = await signInThroughApi(server, STUDENT_EMAIL);
  const firstTicket = await createTicket(owner);
  const secondTicket = await createTicket(owner);
  const listEvents = await connectSocket(owner.token);
  await postReply(staff, firstTicket);

  await owner.post("/auth/sign-out");
  await postReply(staff, secondTicket);

  expect(await listEvents()).toEqual([{ ticketId: firstTicket.id }]);
});
