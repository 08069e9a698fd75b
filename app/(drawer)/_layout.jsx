import { Drawer } from "expo-router/drawer";
import { useWindowDimensions } from "react-native";

import DrawerMenu from "@/components/navigation/DrawerMenu";
import { useColors } from "@/hooks/useColors";

const DrawerNavigator = () => {
  const colors = useColors();
  const { width } = useWindowDimensions();
  return (
    <Drawer
      drawerContent={({ navigation }) => <DrawerMenu navigation={navigation} />}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        drawerStyle: {
          width: Math.min(312, width - 48),
          borderTopRightRadius: 0,
          borderBottomRightRadius: 0,
        },
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: "Close menu",
      }}
    />
  );
};

export default DrawerNavigator;
