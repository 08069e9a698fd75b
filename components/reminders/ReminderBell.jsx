import Bell from "lucide-react-native/icons/bell";
import BellRing from "lucide-react-native/icons/bell-ring";

import IconButton from "@/components/ui/IconButton";
import { useReminder, useReminderActions } from "@/hooks/useReminder";
import { useSettingsStore } from "@/stores/settings";
import { showToast } from "@/stores/toast";

/** Toggles an item's reminder, with the default lead time. */
const ReminderBell = ({ itemType, item }) => {
  const isOn = useReminder(item.id) !== undefined;
  const defaultLeadMinutes = useSettingsStore((settings) => settings.defaultLeadMinutes);
  const { setReminder, clearReminder } = useReminderActions({
    itemType,
    item,
    onValidation: (error) => error && showToast(error.message, error.action),
  });
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      label={`Remind me about ${item.title}`}
      icon={isOn ? BellRing : Bell}
      variant={isOn ? "filled" : "outlined"}
      onPress={isOn ? clearReminder : () => setReminder(defaultLeadMinutes)}
    />
  );
};

export default ReminderBell;
