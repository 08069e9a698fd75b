import { Text } from "react-native";

import { COMPACT_FONT_SCALE, TEXT_STYLES } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

/** Headings are already large, so they scale less than body text, which has no limit. */
const getFontScaleLimit = ({ fontSize }) => {
  if (fontSize >= TEXT_STYLES.header.fontSize) return COMPACT_FONT_SCALE;
  return fontSize >= TEXT_STYLES.section.fontSize ? 1.6 : undefined;
};

/** `variant` is a key of TEXT_STYLES, and `color` is a theme colour name. */
const AppText = ({ variant = "body", color = "text", isCentered, style, ...textProps }) => {
  const colors = useColors();
  const textStyle = TEXT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={getFontScaleLimit(textStyle)}
      style={[textStyle, { color: colors[color] }, isCentered && { textAlign: "center" }, style]}
      {...textProps}
    />
  );
};

export default AppText;
