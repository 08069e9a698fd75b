import { useCallback } from "react";

import { useUserId } from "./queries";
import { useAttachmentCleanup } from "./useAttachments";
import { useSocketEvent } from "./useSocket";
import { invalidateAllTickets, invalidateTicket } from "./useTickets";

/** Refetches a ticket when the server reports a change, and every ticket after a reconnect. */
export const useTicketSync = () => {
  const userId = useUserId();
  const handleTicketChange = useCallback(
    ({ ticketId }) => invalidateTicket(userId, ticketId),
    [userId],
  );
  const handleSocketConnect = useCallback(() => invalidateAllTickets(userId), [userId]);

  useSocketEvent("ticket:changed", handleTicketChange);
  useSocketEvent("connect", handleSocketConnect);
  useAttachmentCleanup();
};
