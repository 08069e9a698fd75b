import { useColorScheme } from "react-native";

import { DARK_COLORS, LIGHT_COLORS } from "@/constants/theme";

export const useColors = () => (useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS);
