import { createResponse } from "./responses";

export const createState = () => ({ clubs: [], staffContacts: [], faqs: [] });

export const handlers = {
  "GET /clubs": ({ state }) => createResponse({ items: state.clubs }),
  "GET /staff": ({ state }) => createResponse({ items: state.staffContacts }),
  "GET /faqs": ({ state }) => createResponse({ items: state.faqs }),
};
