import { listTasks } from "@/services/api/tasks";
import { isWithinNextWeek } from "@/utils/dates";

import { usePersonalQuery } from "./queries";
import { useClock } from "./useClock";

/** The unfinished tasks that are overdue or due within 7 days, earliest first. Empty for a guest. */
export const useDueTasks = () => {
  const clock = useClock();
  const { data = [] } = usePersonalQuery({
    queryKey: ["tasks"],
    queryFn: listTasks,
    meta: { isPersisted: true },
  });
  return data.filter(({ done, dueAt }) => !done && dueAt && isWithinNextWeek(dueAt, clock));
};
