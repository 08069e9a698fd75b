import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import { SPACING } from "@/constants/theme";
import { useTaskEdits } from "@/hooks/useTasks";

const NOTICES = {
  pending: { label: "Waiting to sync", icon: CloudUpload, color: "textMuted" },
  rejected: { label: "Couldn't sync", icon: CircleAlert, color: "danger" },
};

/** Renders nothing when the server has the latest edit of the task. */
const TaskSyncStatus = ({ taskId }) => {
  const notice = NOTICES[useTaskEdits().find(({ task }) => task.id === taskId)?.syncStatus];
  if (!notice) return null;
  return (
    <View style={styles.status}>
      <Icon icon={notice.icon} color={notice.color} size={14} />
      <AppText variant="caption" color={notice.color} style={styles.label}>
        {notice.label}
      </AppText>
    </View>
  );
};

export default TaskSyncStatus;

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  label: { flexShrink: 1 },
});
