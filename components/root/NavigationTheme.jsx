import { DarkTheme, DefaultTheme, ThemeProvider } from "@react-navigation/native";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { useColorScheme } from "react-native";

import { DARK_COLORS, LIGHT_COLORS } from "@/constants/theme";

const createTheme = (baseTheme, { background }) => ({
  ...baseTheme,
  colors: { ...baseTheme.colors, background, card: background },
});

const LIGHT_THEME = createTheme(DefaultTheme, LIGHT_COLORS);
const DARK_THEME = createTheme(DarkTheme, DARK_COLORS);

/** Colours the navigators and the root view, which show behind a transition or the keyboard. */
const NavigationTheme = ({ children }) => {
  const navigationTheme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  useEffect(() => {
    setBackgroundColorAsync(navigationTheme.colors.background);
  }, [navigationTheme]);
  return <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>;
};

export default NavigationTheme;
