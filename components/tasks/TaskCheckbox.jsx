import { Checkbox } from "expo-checkbox";
import { StyleSheet, View } from "react-native";

import Touchable from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADII } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useTaskActions } from "@/hooks/useTasks";

const BOX_SIZE = 24;

/** Checkbox is only as large as its box, so a 44-point Touchable takes its presses and its role. */
const TaskCheckbox = ({ task }) => {
  const colors = useColors();
  const { toggleTask } = useTaskActions();
  return (
    <Touchable
      role="checkbox"
      aria-label={task.title}
      aria-checked={task.done}
      onPress={() => toggleTask(task)}
      style={styles.target}
    >
      <View
        aria-hidden
        style={[styles.outline, { borderColor: task.done ? colors.primaryEdge : colors.primary }]}
      >
        <Checkbox
          value={task.done}
          color={colors.primaryEdge}
          style={task.done ? styles.checked : styles.unchecked}
        />
      </View>
    </Touchable>
  );
};

export default TaskCheckbox;

const styles = StyleSheet.create({
  target: { alignItems: "center", marginLeft: (BOX_SIZE - MIN_TOUCH_SIZE) / 2 },
  outline: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.badge,
    overflow: "hidden",
    pointerEvents: "none",
  },
  checked: { width: "100%", height: "100%" },
  // Only the themed outline shows, because Checkbox has no prop for its unchecked fill.
  unchecked: { opacity: 0 },
});
