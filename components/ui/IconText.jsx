import { StyleSheet, View } from "react-native";

import { TEXT_STYLES } from "@/constants/theme";

import AppText from "./AppText";
import Icon from "./Icon";

/** A line of small text after an icon of the same colour. */
const IconText = ({
  icon,
  text,
  color = "textMuted",
  variant = "secondary",
  style,
  ...viewProps
}) => (
  <View style={[styles.row, style]} {...viewProps}>
    <Icon icon={icon} color={color} size={TEXT_STYLES[variant].fontSize + 2} />
    <AppText variant={variant} color={color} style={styles.text}>
      {text}
    </AppText>
  </View>
);

export default IconText;

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flexShrink: 1 },
});
