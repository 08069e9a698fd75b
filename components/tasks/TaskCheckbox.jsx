import { Checkbox } from "expo-checkbox";
import { StyleSheet, View } from "react-native";

import Touchable from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, RADII } from "@/constants/theme";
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
      <View aria-hidden style={styles.inert}>
        <Checkbox value={task.done} color={colors.primaryEdge} style={styles.box} />
      </View>
    </Touchable>
  );
};

export default TaskCheckbox;

const styles = StyleSheet.create({
  target: { alignItems: "center", marginLeft: (BOX_SIZE - MIN_TOUCH_SIZE) / 2 },
  inert: { pointerEvents: "none" },
  box: { width: BOX_SIZE, height: BOX_SIZE, borderRadius: RADII.badge },
});
