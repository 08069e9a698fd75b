import { StyleSheet, View } from "react-native";

import { OUTLINE_WIDTH, RADII } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import { CARD_PADDING } from "./Card";
import Divider from "./Divider";

/** One row's segment of a card, so that a virtualised list can draw a card row by row. */
const RowFrame = ({ isFirst, isLast, children }) => {
  const colors = useColors();
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
};

export default RowFrame;

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: CARD_PADDING,
    borderLeftWidth: OUTLINE_WIDTH,
    borderRightWidth: OUTLINE_WIDTH,
  },
  first: {
    borderTopWidth: OUTLINE_WIDTH,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    borderBottomWidth: OUTLINE_WIDTH,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
