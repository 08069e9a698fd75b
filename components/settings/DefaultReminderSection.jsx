import SectionHeading from "@/components/ui/SectionHeading";
import SegmentedControl from "@/components/ui/SegmentedControl";
import { setDefaultLeadMinutes, useSettingsStore } from "@/stores/settings";
import { LEAD_TIME_OPTIONS } from "@/utils/reminders";

const DefaultReminderSection = () => {
  const defaultLeadMinutes = useSettingsStore((settings) => settings.defaultLeadMinutes);
  return (
    <>
      <SectionHeading title="Default reminder" />
      <SegmentedControl
        role="radio"
        label="Default reminder"
        options={LEAD_TIME_OPTIONS}
        value={defaultLeadMinutes}
        onChange={setDefaultLeadMinutes}
      />
    </>
  );
};

export default DefaultReminderSection;
