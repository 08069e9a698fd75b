import { Platform } from "react-native";

// iOS has no trait for the roles "tablist" and "tab". VoiceOver announces a tab for each child of a
// native view with the "tabbar" trait, a value that Android rejects.
export const TAB_LIST_PROPS =
  Platform.OS === "ios" ? { accessibilityRole: "tabbar", collapsable: false } : { role: "tablist" };
