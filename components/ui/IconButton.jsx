import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, OUTLINE_WIDTH } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  plain: { content: "primary" },
  onAppBar: { content: "onAppBar" },
  outlined: { content: "primary", outline: "border" },
  filled: { content: "onPrimary", fill: "primary" },
};

/** A round, icon-only button. `label` is its accessible name. */
const IconButton = ({ icon, label, variant = "plain", style, ...touchableProps }) => {
  const colors = useColors();
  const { content, outline, fill } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        outline && { borderWidth: OUTLINE_WIDTH, borderColor: colors[outline] },
        style,
      ]}
      {...touchableProps}
    >
      <Icon icon={icon} color={content} size={outline || fill ? 20 : 24} />
    </Touchable>
  );
};

export default IconButton;

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: MIN_TOUCH_SIZE / 2 },
});
