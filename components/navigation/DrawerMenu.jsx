import { useDrawerStatus } from "@react-navigation/drawer";
import { router, usePathname } from "expo-router";
import Award from "lucide-react-native/icons/award";
import ChartBar from "lucide-react-native/icons/chart-bar";
import House from "lucide-react-native/icons/house";
import Layers from "lucide-react-native/icons/layers";
import Library from "lucide-react-native/icons/library";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import ListChecks from "lucide-react-native/icons/list-checks";
import Lock from "lucide-react-native/icons/lock";
import Settings from "lucide-react-native/icons/settings";
import UserCheck from "lucide-react-native/icons/user-check";
import Users from "lucide-react-native/icons/users";
import Vote from "lucide-react-native/icons/vote";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import DueTasksBadge from "@/components/tasks/DueTasksBadge";
import UnreadRepliesBadge from "@/components/tickets/UnreadRepliesBadge";
import AppText from "@/components/ui/AppText";
import Divider from "@/components/ui/Divider";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import OpenPollsBadge from "@/components/voice/OpenPollsBadge";
import { RADII, SPACING } from "@/constants/theme";
import { useUserId } from "@/hooks/queries";
import { useColors } from "@/hooks/useColors";

import DrawerAccount from "./DrawerAccount";

const MAIN_LINKS = [
  { href: "/", label: "Home", icon: House },
  { href: "/attendance", label: "Attendance", icon: UserCheck },
];
const STUDIES_LINKS = [
  { href: "/modules", label: "Modules", icon: Layers },
  { href: "/progress", label: "Progress", icon: ChartBar, isPrivate: true },
  { href: "/grades", label: "Grades", icon: Award, isPrivate: true },
  { href: "/tasks", label: "Tasks", icon: ListChecks, isPrivate: true, badge: <DueTasksBadge /> },
  { href: "/resources", label: "Resources", icon: Library },
];
const DEPARTMENT_LINKS = [
  { href: "/voice", label: "Voice", icon: Vote, badge: <OpenPollsBadge /> },
  { href: "/connect", label: "Connect", icon: Users },
  {
    href: "/tickets",
    label: "Support tickets",
    icon: LifeBuoy,
    isPrivate: true,
    badge: <UnreadRepliesBadge />,
  },
];
const SETTINGS_LINK = { href: "/settings", label: "Settings", icon: Settings };

const DrawerMenu = ({ navigation }) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const isGuest = useUserId() === null;
  const isClosed = useDrawerStatus() === "closed";

  const handleNavigate = (href) => {
    navigation.closeDrawer();
    router.navigate(href);
  };

  const renderLink = ({ href, label, icon, isPrivate, badge }) => {
    const isCurrent = href === pathname;
    const isLocked = isPrivate && isGuest;
    return (
      <Touchable
        key={href}
        role="link"
        aria-label={isLocked ? `${label}, sign-in needed` : undefined}
        aria-selected={isCurrent}
        onPress={() => handleNavigate(href)}
        style={[styles.link, isCurrent && { backgroundColor: colors.primaryTint }]}
      >
        <Icon icon={icon} />
        <AppText variant={isCurrent ? "bodyBold" : "body"} style={styles.fill}>
          {label}
        </AppText>
        {isLocked ? <Icon icon={Lock} color="textMuted" size={16} /> : badge}
      </Touchable>
    );
  };

  const renderHeading = (title) => (
    <AppText role="heading" variant="overline" color="textMuted" style={styles.heading}>
      {title}
    </AppText>
  );

  return (
    <View aria-hidden={isClosed} style={styles.fill}>
      <DrawerAccount onNavigate={handleNavigate} />
      <ScrollView
        contentContainerStyle={[styles.links, { paddingBottom: insets.bottom + SPACING.sm }]}
      >
        {MAIN_LINKS.map(renderLink)}
        {renderHeading("Studies")}
        {STUDIES_LINKS.map(renderLink)}
        {renderHeading("Department")}
        {DEPARTMENT_LINKS.map(renderLink)}
        <Divider style={styles.divider} />
        {renderLink(SETTINGS_LINK)}
      </ScrollView>
    </View>
  );
};

export default DrawerMenu;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  links: { padding: SPACING.sm },
  link: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
  },
  heading: { marginTop: SPACING.sm, marginHorizontal: SPACING.md },
  divider: { marginHorizontal: SPACING.md, marginVertical: SPACING.sm },
});
