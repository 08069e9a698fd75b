export const useNotificationSync = () => {};
