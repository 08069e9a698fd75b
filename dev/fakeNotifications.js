/**
 * An in-memory stand-in for services/notifications.js. `state.promptResult` is the answer to the
 * permission prompt, and `onPresent` receives each notification that shows at once.
 */
export const createFakeNotifications = ({ permission = "undetermined", onPresent } = {}) => {
  const state = { permission, promptResult: "granted", scheduled: [], presented: [] };
  let tapListener = null;
  let launchPath = null;

  const removeScheduled = (id) => {
    state.scheduled = state.scheduled.filter((notification) => notification.id !== id);
  };

  return {
    state,
    getPermission: async () => state.permission,
    requestPermission: async () => {
      if (state.permission === "undetermined") state.permission = state.promptResult;
      return state.permission;
    },
    scheduleNotification: async (notification) => {
      if (notification.triggerTime) {
        removeScheduled(notification.id);
        state.scheduled.push(notification);
      } else {
        state.presented.push(notification);
        onPresent?.(notification);
      }
    },
    cancelNotification: async (id) => removeScheduled(id),
    listScheduledIds: async () => state.scheduled.map(({ id }) => id),
    subscribeToTaps: (listener) => {
      tapListener = listener;
      if (launchPath) listener(launchPath);
      launchPath = null;
      return () => {
        tapListener = null;
      };
    },
    /** While the app is closed, the tap is delivered at its next launch. */
    tapNotification: ({ path }) => {
      if (tapListener) tapListener(path);
      else launchPath = path;
    },
  };
};
