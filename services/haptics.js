import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  danger: NotificationFeedbackType.Error,
};

export const playResultHaptic = (tone) =>
  notificationAsync(FEEDBACK_TYPES[tone] ?? NotificationFeedbackType.Warning);
