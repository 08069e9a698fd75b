import Badge from "@/components/ui/Badge";
import { useDueTasks } from "@/hooks/useTasks";

const DueTasksBadge = () => {
  const dueCount = useDueTasks().length;
  return dueCount > 0 ? <Badge label={`${dueCount} due`} /> : null;
};

export default DueTasksBadge;
