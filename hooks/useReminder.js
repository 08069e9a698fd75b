import { removeReminder, saveReminder, useReminderStore } from "@/stores/reminders";
import { showToast } from "@/stores/toast";
import { formatDayAndTime } from "@/utils/dates";
import {
  createReminder,
  findLongestLeadTime,
  getTriggerTime,
  isTriggerPast,
} from "@/utils/reminders";

import { useClock } from "./useClock";
import { useNotificationPermission } from "./useNotificationPermission";

/** Returns the item's reminder, or undefined. */
export const useReminder = (itemId) =>
  useReminderStore(({ reminders }) => reminders.find((reminder) => reminder.itemId === itemId));

/**
 * Returns the actions on an item's reminder. `onValidation` receives null for a valid lead time, and
 * { message, action } for one that has passed, where action sets a shorter one if any is left.
 */
export const useReminderActions = ({ itemType, item, onValidation }) => {
  const clock = useClock();
  const { requestPermission } = useNotificationPermission();

  const validateLeadTime = (leadMinutes) => {
    const reminder = createReminder(itemType, item, leadMinutes);
    if (!isTriggerPast(reminder, Date.now())) {
      onValidation(null);
      return true;
    }
    const option = findLongestLeadTime(reminder, Date.now());
    onValidation({
      message: "Too late for this reminder",
      action: option && { label: `Use ${option.label}`, onPress: () => setReminder(option.value) },
    });
    return false;
  };

  const setReminder = async (leadMinutes) => {
    if (!validateLeadTime(leadMinutes)) return;
    if (!(await requestPermission())) return;
    // The trigger time can pass while the permission prompt is open.
    if (!validateLeadTime(leadMinutes)) return;
    const reminder = createReminder(itemType, item, leadMinutes);
    showToast(`Reminder set for ${formatDayAndTime(getTriggerTime(reminder), clock)}`);
    saveReminder(reminder);
  };

  const clearReminder = () => {
    onValidation(null);
    showToast("Reminder removed");
    removeReminder(item.id);
  };

  return { validateLeadTime, setReminder, clearReminder };
};
