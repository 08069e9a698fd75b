import { createPageResponse, createRecordResponse, createResponse } from "./responses";

export const createState = () => ({
  config: {
    departmentName: "School of Computing",
    departmentEmail: "computing@college.example",
    departmentPhone: "020 7946 0142",
    departmentOffice: "Room C1",
    emailDomain: "college.example",
    timeZone: "Europe/London",
  },
  announcements: [],
  events: [],
  deadlines: [],
  modules: [],
});

export const handlers = {
  "GET /config": ({ state }) => createResponse(state.config),
  "GET /announcements": ({ state, query }) =>
    createPageResponse(
      state.announcements.filter(({ category }) => !query.category || category === query.category),
      query.cursor,
    ),
  "GET /announcements/{id}": ({ state, pathParams }) =>
    createRecordResponse(state.announcements, pathParams.id),
  "GET /events": ({ state }) => createResponse({ items: state.events }),
  "GET /events/{id}": ({ state, pathParams }) => createRecordResponse(state.events, pathParams.id),
  "GET /deadlines": ({ state }) => createResponse({ items: state.deadlines }),
  "GET /deadlines/{id}": ({ state, pathParams }) =>
    createRecordResponse(state.deadlines, pathParams.id),
  "GET /modules": ({ state }) => createResponse({ items: state.modules }),
};
