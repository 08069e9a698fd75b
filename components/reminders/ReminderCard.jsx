import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useState } from "react";
import { StyleSheet } from "react-native";

import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import SectionHeading from "@/components/ui/SectionHeading";
import SegmentedControl from "@/components/ui/SegmentedControl";
import ToggleRow from "@/components/ui/ToggleRow";
import { useAccessibilityAnnouncement } from "@/hooks/useAccessibilityAnnouncement";
import { useClock } from "@/hooks/useClock";
import { useReminder, useReminderActions } from "@/hooks/useReminder";
import { removeReminder } from "@/stores/reminders";
import { useSettingsStore } from "@/stores/settings";
import { formatDayAndTime } from "@/utils/dates";
import { getTriggerTime, isTriggerPast, LEAD_TIME_OPTIONS } from "@/utils/reminders";

import PermissionBanner from "./PermissionBanner";

const describeReminder = (reminder, clock) => {
  if (!reminder) return "Not set";
  const triggerText = formatDayAndTime(getTriggerTime(reminder), clock);
  return `${isTriggerPast(reminder, clock.now) ? "Was set" : "Set"} for ${triggerText}`;
};

const ReminderCard = ({ itemType, item }) => {
  const clock = useClock();
  const reminder = useReminder(item.id);
  const defaultLeadMinutes = useSettingsStore((settings) => settings.defaultLeadMinutes);
  const [draftLeadMinutes, setDraftLeadMinutes] = useState(defaultLeadMinutes);
  const [error, setError] = useState(null);
  const { validateLeadTime, setReminder } = useReminderActions({
    itemType,
    item,
    onSet: () => setError(null),
    onTooLate: setError,
  });
  useAccessibilityAnnouncement(error?.message);
  const selectedLeadMinutes = reminder?.leadMinutes ?? draftLeadMinutes;

  const handleReminderToggle = (isOn) => {
    setError(null);
    setDraftLeadMinutes(selectedLeadMinutes);
    if (isOn) setReminder(selectedLeadMinutes);
    else removeReminder(item.id);
  };

  const handleLeadTimeChange = (leadMinutes) => {
    setError(null);
    setDraftLeadMinutes(leadMinutes);
    if (reminder) setReminder(leadMinutes);
    else validateLeadTime(leadMinutes);
  };

  return (
    <>
      <SectionHeading title="Reminder" />
      <PermissionBanner />
      {error && <Banner icon={CircleAlert} tone="danger" {...error} />}
      <Card style={styles.card}>
        <ToggleRow
          title="Remind me"
          subtitle={describeReminder(reminder, clock)}
          isOn={reminder !== undefined}
          onToggle={handleReminderToggle}
        />
        <SegmentedControl
          role="radio"
          label="How long before"
          options={LEAD_TIME_OPTIONS}
          value={selectedLeadMinutes}
          onChange={handleLeadTimeChange}
        />
      </Card>
    </>
  );
};

export default ReminderCard;

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: 0 } });
