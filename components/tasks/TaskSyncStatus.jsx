import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";

import IconText from "@/components/ui/IconText";
import { useTaskEdits } from "@/hooks/useTasks";

const NOTICES = {
  pending: { text: "Waiting to sync", icon: CloudUpload, color: "textMuted" },
  rejected: { text: "Couldn't sync", icon: CircleAlert, color: "danger" },
};

/** Renders nothing when the server has the latest edit of the task. */
const TaskSyncStatus = ({ taskId }) => {
  const notice = NOTICES[useTaskEdits().find(({ task }) => task.id === taskId)?.syncStatus];
  return notice ? <IconText variant="caption" {...notice} /> : null;
};

export default TaskSyncStatus;
