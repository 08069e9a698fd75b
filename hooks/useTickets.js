import { useMutation } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import {
  closeTicket,
  createTicket,
  getTicket,
  listTickets,
  markTicketRead,
  replyToTicket,
} from "@/services/api/tickets";
import { createPersonalKey, queryClient, refreshQueries } from "@/services/queryClient";
import { discardDraft, NEW_TICKET_KEY, submitDraft, useTicketDraft } from "@/stores/ticketDrafts";

import { usePersonalQuery, useUserId } from "./queries";
import { useIsForeground } from "./useIsForeground";

const TICKETS_KEY = ["tickets"];
const LIST_KEY = [...TICKETS_KEY, "list"];
const createThreadKey = (id) => [...TICKETS_KEY, "thread", id];

const invalidateKey = (userId, key) => refreshQueries(createPersonalKey(userId, ...key));

export const invalidateAllTickets = (userId) => invalidateKey(userId, TICKETS_KEY);

export const invalidateTicket = (userId, id) => {
  invalidateKey(userId, LIST_KEY);
  invalidateKey(userId, createThreadKey(id));
};

/** Shows the result of a write at once, then refetches the thread and the list. */
const updateCachedThread = (userId, id, updater) => {
  queryClient.setQueryData(createPersonalKey(userId, ...createThreadKey(id)), updater);
  invalidateTicket(userId, id);
};

const hasMessage = (ticket, messageId) => ticket.messages.some(({ id }) => id === messageId);

export const useTicketList = () => usePersonalQuery({ queryKey: LIST_KEY, queryFn: listTickets });

export const useTicket = (id) =>
  usePersonalQuery({
    queryKey: createThreadKey(id),
    queryFn: () => getTicket(id),
    refetchOnMount: "always",
  });

/** mutate(subject) sends the new-ticket draft. */
export const useTicketCreation = () => {
  const userId = useUserId();
  return useMutation({
    mutationFn: (subject) =>
      submitDraft(NEW_TICKET_KEY, (message) => createTicket({ ...message, subject })),
    onSuccess: (ticket) => updateCachedThread(userId, ticket.id, ticket),
  });
};

/** mutate() sends the ticket's draft. */
export const useTicketReply = (ticket) => {
  const userId = useUserId();
  const draft = useTicketDraft(ticket.id);

  // A send whose response was lost has failed on the phone, but the refetched thread contains it.
  const isDelivered = !draft.isSending && hasMessage(ticket, draft.id);
  useEffect(() => {
    if (isDelivered) discardDraft(ticket.id);
  }, [isDelivered, ticket.id]);

  const sendReply = async (body) => {
    const message = await replyToTicket(ticket.id, body);
    updateCachedThread(userId, ticket.id, (thread) =>
      hasMessage(thread, message.id)
        ? thread
        : { ...thread, status: "open", messages: [...thread.messages, message] },
    );
  };
  return useMutation({ mutationFn: () => submitDraft(ticket.id, sendReply) });
};

export const useTicketClosure = (id) => {
  const userId = useUserId();
  return useMutation({
    mutationFn: () => closeTicket(id),
    onSuccess: (ticket) => updateCachedThread(userId, id, ticket),
  });
};

/** Marks the ticket as read once its current messages are on screen, with the app in the foreground. */
export const useReadReceipt = ({ data: ticket, isFetching, error }) => {
  const userId = useUserId();
  const isScreenFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { mutate } = useMutation({
    mutationFn: markTicketRead,
    onSuccess: () => invalidateKey(userId, LIST_KEY),
  });

  const isCurrent = !isFetching && !error;
  const shouldMarkRead = ticket.hasUnreadReply && isCurrent && isScreenFocused && isForeground;
  useEffect(() => {
    if (shouldMarkRead) mutate(ticket.id);
  }, [shouldMarkRead, mutate, ticket.id, ticket.lastMessageAt]);
};
