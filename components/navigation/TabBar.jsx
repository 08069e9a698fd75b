import CalendarDays from "lucide-react-native/icons/calendar-days";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import House from "lucide-react-native/icons/house";
import Megaphone from "lucide-react-native/icons/megaphone";
import ScanLine from "lucide-react-native/icons/scan-line";
import { Pressable, StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import { TAB_LIST_PROPS } from "@/components/ui/tabListProps";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

export const TABS = [
  { name: "index", label: "Home", icon: House },
  { name: "news", label: "News", icon: Megaphone },
  { name: "check-in", label: "Check in", icon: ScanLine, isRaised: true },
  { name: "calendar", label: "Calendar", icon: CalendarDays },
  { name: "studies", label: "Studies", icon: GraduationCap },
];

const TabButton = ({ label, icon, isRaised, isSelected, onPress }) => {
  const colors = useColors();
  const color = isSelected ? "onAppBar" : "onAppBarMuted";
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      {({ pressed }) => (
        <>
          {isRaised ? (
            <View
              style={[
                styles.raisedIcon,
                {
                  backgroundColor: pressed ? colors.onAppBarMuted : colors.cream,
                  borderColor: colors.appBar,
                },
              ]}
            >
              <Icon icon={icon} color="navy" size={28} />
            </View>
          ) : (
            <View
              style={[
                styles.icon,
                (isSelected || pressed) && { backgroundColor: colors.appBarHighlight },
              ]}
            >
              <Icon icon={icon} color={color} />
            </View>
          )}
          <AppText
            variant={isSelected ? "captionBold" : "caption"}
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {label}
          </AppText>
        </>
      )}
    </Pressable>
  );
};

const TabBar = ({ state, navigation, insets }) => {
  const colors = useColors();
  const selectedName = state.routes[state.index].name;
  return (
    <View
      {...TAB_LIST_PROPS}
      style={[styles.bar, { backgroundColor: colors.appBar, paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ name, ...tab }) => (
        <TabButton
          key={name}
          {...tab}
          isSelected={name === selectedName}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
};

export default TabBar;

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingHorizontal: SPACING.xs },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: SPACING.sm },
  icon: {
    width: 52,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 15,
    overflow: "hidden",
  },
  raisedIcon: {
    width: 66,
    height: 66,
    marginTop: -36,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 5,
    borderRadius: 33,
  },
});
