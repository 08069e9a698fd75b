import { useWindowDimensions } from "react-native";

// Below this scaled width, a decoration or an action beside text would split its words.
const MIN_ROW_LAYOUT_WIDTH = 240;

/** Returns the window's width divided by the font scale, a measure of how much text fits a line. */
export const useScaledWidth = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
};

export const useIsLargeText = () => useScaledWidth() < MIN_ROW_LAYOUT_WIDTH;
