import { router, useLocalSearchParams } from "expo-router";
import { StyleSheet, View } from "react-native";

import SegmentedControl from "@/components/ui/SegmentedControl";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import Screen from "./Screen";

export const selectTab = (value) => router.setParams({ tab: value });

/**
 * A Screen that shows the tab named by the `tab` route parameter, or else the first one.
 * `tabs` is [{ value, label, content }].
 */
const TabbedScreen = ({ title, tabs, ...appBarProps }) => {
  const colors = useColors();
  const { tab } = useLocalSearchParams();
  const selectedTab = tabs.find(({ value }) => value === tab) ?? tabs[0];
  return (
    <Screen title={title} {...appBarProps}>
      <View style={[styles.tabs, { backgroundColor: colors.background }]}>
        <SegmentedControl
          label={title}
          options={tabs}
          value={selectedTab.value}
          onChange={selectTab}
        />
      </View>
      {selectedTab.content}
    </Screen>
  );
};

export default TabbedScreen;

const styles = StyleSheet.create({
  // Overlaps the content's top padding, so that scrolled content stays clear of the control.
  tabs: { zIndex: 1, padding: SPACING.lg, paddingBottom: SPACING.sm, marginBottom: -SPACING.md },
});
