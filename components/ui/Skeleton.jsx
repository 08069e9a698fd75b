import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import Card from "./Card";
import ListRow from "./ListRow";
import RowGroup from "./RowGroup";

const Block = ({ width, height = 14 }) => {
  const colors = useColors();
  return <View style={[styles.block, { width, height, backgroundColor: colors.border }]} />;
};

const CardShape = () => (
  <Card>
    <Block width={70} height={20} />
    <Block width="75%" height={18} />
    <Block width="100%" />
    <Block width="55%" />
  </Card>
);

const RowsShape = () => (
  <>
    <Block width={140} height={20} />
    <RowGroup>
      {["80%", "60%"].map((width) => (
        <ListRow key={width} leading={<Block width={44} height={44} />}>
          <Block width={width} height={16} />
          <Block width="40%" />
        </ListRow>
      ))}
    </RowGroup>
  </>
);

/** The loading state. `shape` is "rows" or "cards". */
const Skeleton = ({ shape = "rows", count = 4 }) => {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.6, { duration: 800 }), -1, true);
  }, [opacity]);

  const Shape = shape === "cards" ? CardShape : RowsShape;
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, pulseStyle]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Shape key={index} />
      ))}
    </Animated.View>
  );
};

export default Skeleton;

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
  block: { marginVertical: 1, borderRadius: RADII.badge },
});
