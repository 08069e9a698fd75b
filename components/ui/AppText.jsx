import { Text } from "react-native";

import { COMPACT_FONT_SCALE, TEXT_STYLES } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

const LARGE_FONT_SIZE = 26;

/** `variant` is a key of TEXT_STYLES, and `color` is a theme colour name. */
const AppText = ({ variant = "body", color = "text", isCentered, style, ...textProps }) => {
  const colors = useColors();
  const textStyle = TEXT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={textStyle.fontSize >= LARGE_FONT_SIZE ? COMPACT_FONT_SCALE : undefined}
      style={[textStyle, { color: colors[color] }, isCentered && { textAlign: "center" }, style]}
      {...textProps}
    />
  );
};

export default AppText;
