import AccountSection from "@/components/account/AccountSection";
import Screen from "@/components/navigation/Screen";
import DefaultReminderSection from "@/components/settings/DefaultReminderSection";
import NotificationSection from "@/components/settings/NotificationSection";
import AppText from "@/components/ui/AppText";
import ScrollBody from "@/components/ui/ScrollBody";
import { APP_VERSION } from "@/config/config";

const SettingsScreen = () => (
  <Screen title="Settings">
    <ScrollBody>
      <NotificationSection />
      <DefaultReminderSection />
      <AccountSection />
      <AppText variant="caption" color="textMuted" isCentered>
        Homerow {APP_VERSION}
      </AppText>
    </ScrollBody>
  </Screen>
);

export default SettingsScreen;
