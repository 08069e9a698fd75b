import { saveReminder, useReminderStore } from "@/stores/reminders";
import { createReminder, findLongestLeadTime, isTriggerPast } from "@/utils/reminders";

import { useNotificationPermission } from "./useNotificationPermission";

/** Returns the item's reminder, or undefined. */
export const useReminder = (itemId) =>
  useReminderStore(({ reminders }) => reminders.find((reminder) => reminder.itemId === itemId));

/**
 * `onSet` receives the saved reminder. `onTooLate` receives { message, action } for a lead time that
 * has passed, where action sets a shorter one if any is left.
 */
export const useReminderActions = ({ itemType, item, onSet, onTooLate }) => {
  const { requestPermission } = useNotificationPermission();

  const validateLeadTime = (leadMinutes) => {
    const reminder = createReminder(itemType, item, leadMinutes);
    if (!isTriggerPast(reminder, Date.now())) return true;
    const option = findLongestLeadTime(reminder, Date.now());
    onTooLate({
      message: "Too late for this reminder",
      action: option && { label: `Use ${option.label}`, onPress: () => setReminder(option.value) },
    });
    return false;
  };

  const setReminder = async (leadMinutes) => {
    if (!validateLeadTime(leadMinutes) || !(await requestPermission())) return;
    // The trigger time can pass while the permission prompt is open.
    if (!validateLeadTime(leadMinutes)) return;
    const reminder = createReminder(itemType, item, leadMinutes);
    if (await saveReminder(reminder)) onSet(reminder);
  };

  return { validateLeadTime, setReminder };
};
