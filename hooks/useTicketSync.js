export const useTicketSync = () => {};
