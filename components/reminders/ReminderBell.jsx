import Bell from "lucide-react-native/icons/bell";
import BellRing from "lucide-react-native/icons/bell-ring";

import IconButton from "@/components/ui/IconButton";
import { useClock } from "@/hooks/useClock";
import { useReminder, useReminderActions } from "@/hooks/useReminder";
import { removeReminder } from "@/stores/reminders";
import { useSettingsStore } from "@/stores/settings";
import { showToast } from "@/stores/toast";
import { formatDayAndTime } from "@/utils/dates";
import { getTriggerTime } from "@/utils/reminders";

/** Toggles an item's reminder, with the default lead time. */
const ReminderBell = ({ itemType, item }) => {
  const clock = useClock();
  const isOn = useReminder(item.id) !== undefined;
  const defaultLeadMinutes = useSettingsStore((settings) => settings.defaultLeadMinutes);
  const { setReminder } = useReminderActions({
    itemType,
    item,
    onSet: (reminder) =>
      showToast(`Reminder set for ${formatDayAndTime(getTriggerTime(reminder), clock)}`),
    onTooLate: ({ message, action }) => showToast(message, action),
  });
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      label={`Remind me about ${item.title}`}
      icon={isOn ? BellRing : Bell}
      variant={isOn ? "filled" : "outlined"}
      onPress={() => (isOn ? removeReminder(item.id) : setReminder(defaultLeadMinutes))}
    />
  );
};

export default ReminderBell;
