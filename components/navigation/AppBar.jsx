import { DrawerActions } from "@react-navigation/native";
import { router, useNavigation } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import Menu from "lucide-react-native/icons/menu";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "@/components/ui/AppText";
import IconButton from "@/components/ui/IconButton";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import { goBack } from "./links";

/** `leading` is "back", "close" or, on a tab, "menu", which also adds the search button. */
const AppBar = ({ title, leading = "back", actions }) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const leadingButtons = {
    back: { icon: ArrowLeft, label: "Back", onPress: goBack },
    close: { icon: X, label: "Close", onPress: goBack },
    menu: {
      icon: Menu,
      label: "Open menu",
      onPress: () => navigation.dispatch(DrawerActions.openDrawer()),
    },
  };
  return (
    <View style={[styles.bar, { backgroundColor: colors.appBar, paddingTop: insets.top + 6 }]}>
      <IconButton variant="onAppBar" {...leadingButtons[leading]} />
      {title ? (
        <AppText
          role="heading"
          variant="header"
          color="onAppBar"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      {actions}
      {leading === "menu" && (
        <IconButton
          variant="onAppBar"
          icon={Search}
          label="Search"
          onPress={() => router.navigate("/search")}
        />
      )}
    </View>
  );
};

export default AppBar;

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", padding: 6 },
  title: { flex: 1, marginLeft: SPACING.sm },
});
