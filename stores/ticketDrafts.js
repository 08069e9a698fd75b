import { create } from "zustand";

export const useTicketDraftStore = create(() => ({}));

export const clearTicketDrafts = (userId) => {};

export const countTicketDrafts = (userId) => 0;
