/** An in-memory PushService. `sendNotice` delivers a notice as the server would. */
export const createFakePush = () => {
  const handlers = new Set();
  const preferences = { deviceId: null, categories: {} };
  return {
    preferences,
    register: async (deviceId, categories) => {
      Object.assign(preferences, { deviceId, categories });
    },
    onReceive: (handler) => {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    // sendNotice delivers at once, so no notice is ever left to read.
    readFeed: async () => {},
    sendNotice: async (notice) => {
      if (!preferences.categories[notice.category]) return;
      for (const handler of handlers) await handler(notice);
    },
  };
};
