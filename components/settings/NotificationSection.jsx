import CloudOff from "lucide-react-native/icons/cloud-off";

import PermissionBanner from "@/components/reminders/PermissionBanner";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import Icon from "@/components/ui/Icon";
import RowGroup from "@/components/ui/RowGroup";
import SectionHeading from "@/components/ui/SectionHeading";
import ToggleRow from "@/components/ui/ToggleRow";
import { CATEGORIES } from "@/constants/categories";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import { setCategoryEnabled, useSettingsStore } from "@/stores/settings";

const NotificationSection = () => {
  const { categories, registrationStatus } = useSettingsStore();
  const { isDenied, requestPermission } = useNotificationPermission();

  const handleCategoryToggle = async (category, isOn) => {
    if (!isOn || (await requestPermission())) setCategoryEnabled(category, isOn);
  };

  return (
    <>
      <SectionHeading title="Notifications" />
      <PermissionBanner />
      <RowGroup>
        {Object.entries(CATEGORIES).map(([category, { label, icon, tone }]) => (
          <ToggleRow
            key={category}
            title={label}
            leading={<Icon icon={icon} color={tone} />}
            isOn={categories[category]}
            isDisabled={isDenied}
            onToggle={(isOn) => handleCategoryToggle(category, isOn)}
          />
        ))}
      </RowGroup>
      {registrationStatus === "failed" && (
        <Banner
          icon={CloudOff}
          message="Saved on this phone. We'll send your choices when we can reach the server."
        />
      )}
      <AppText variant="secondary" color="textMuted">
        Notices can be late while the app is closed.
      </AppText>
    </>
  );
};

export default NotificationSection;
