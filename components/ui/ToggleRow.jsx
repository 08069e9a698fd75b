import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { DISABLED_OPACITY } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useIsLargeText } from "@/hooks/useScaledWidth";

import ListRow from "./ListRow";

const THUMB_TRAVEL = 20;

/** A ListRow that is a switch as a whole. */
const ToggleRow = ({ isOn, isDisabled = false, onToggle, ...rowProps }) => {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  const isLargeText = useIsLargeText();
  const track = (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? colors.primary : colors.switchTrack },
        isDisabled && styles.disabled,
      ]}
    >
      <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbStyle]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onToggle(!isOn)}
      trailing={isLargeText ? null : track}
      badge={isLargeText && track}
      {...rowProps}
    />
  );
};

export default ToggleRow;

const styles = StyleSheet.create({
  track: { width: 48, padding: 2, borderRadius: 14 },
  thumb: { width: 24, height: 24, borderRadius: 12 },
  disabled: { opacity: DISABLED_OPACITY },
});
