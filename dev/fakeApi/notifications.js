import { createEmptyResponse, createPageResponse, createResponse } from "./responses";

export const createState = () => ({ notices: [], categoriesByDeviceId: new Map() });

export const handlers = {
  "PUT /notification-preferences": ({ state, deviceId, body: { categories } }) => {
    state.categoriesByDeviceId.set(deviceId, categories);
    return createResponse({ categories });
  },
  "DELETE /notification-preferences": ({ state, deviceId }) => {
    state.categoriesByDeviceId.delete(deviceId);
    return createEmptyResponse();
  },
  "GET /notifications": ({ state, deviceId, query }) => {
    const { items, nextCursor } = createPageResponse(state.notices, query.cursor).data;
    return createResponse({
      items: items.filter(({ category }) => state.categoriesByDeviceId.get(deviceId)?.[category]),
      nextCursor: nextCursor ?? String(state.notices.length),
      hasMore: nextCursor !== null,
    });
  },
};
