import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { useColors } from "@/hooks/useColors";

import Icon from "./Icon";

/** An icon on a keycap, in front of the three offset bars. */
const Illustration = ({ icon, tone, scale }) => {
  const colors = useColors();
  const size = { width: 230 * scale, height: 100 * scale };
  return (
    <View aria-hidden style={[styles.illustration, size, { paddingTop: 24 * scale }]}>
      <Svg {...size} viewBox="0 0 230 100" style={StyleSheet.absoluteFill}>
        <Rect x={0} y={22} width={170} height={16} fill={colors.accent} opacity={0.45} />
        <Rect x={30} y={38} width={170} height={16} fill={colors.accent} />
        <Rect x={60} y={54} width={170} height={16} fill={colors.accent} opacity={0.45} />
        <Rect x={67} y={0} width={96} height={100} rx={22} fill={colors[tone]} />
        <Rect x={70} y={3} width={90} height={88} rx={19} fill={colors.surface} />
      </Svg>
      <Icon icon={icon} color={tone} size={46 * scale} />
    </View>
  );
};

export default Illustration;

const styles = StyleSheet.create({
  illustration: { alignItems: "center", alignSelf: "center" },
});
