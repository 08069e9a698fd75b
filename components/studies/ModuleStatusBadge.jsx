import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";

import Badge from "@/components/ui/Badge";

const BADGES_BY_STATUS = {
  not_started: { label: "Not started", tone: "neutral" },
  in_progress: { label: "In progress", tone: "primary" },
  passed: { label: "Passed", tone: "success", icon: Check },
  failed: { label: "Failed", tone: "danger", icon: X },
};

const ModuleStatusBadge = ({ status }) => <Badge {...BADGES_BY_STATUS[status]} />;

export default ModuleStatusBadge;
