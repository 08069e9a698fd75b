import CircleAlert from "lucide-react-native/icons/circle-alert";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useState } from "react";

import QuerySectionList from "@/components/query/QuerySectionList";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import StateView from "@/components/ui/StateView";
import { useClock } from "@/hooks/useClock";
import { useTaskEdits, useTasks } from "@/hooks/useTasks";
import { discardTaskEdit } from "@/stores/taskEdits";
import { groupTasks, quoteTaskTitle } from "@/utils/tasks";
import { formatCount } from "@/utils/text";

import TaskRow from "./TaskRow";

const UNFINISHED_GROUP_TITLES = {
  overdue: "Overdue",
  thisWeek: "This week",
  later: "Later",
  undated: "No due date",
};

const createDoneSection = (tasks, isHidden, onToggle) => {
  const label = isHidden ? "Show" : "Hide";
  return {
    heading: {
      title: "Done",
      action: { label, "aria-label": `${label} done tasks`, onPress: onToggle },
    },
    rows: isHidden ? [] : tasks,
    emptyIcon: ListChecks,
    emptyText: tasks.length > 0 && `${formatCount(tasks.length, "task")} done`,
  };
};

const TaskList = () => {
  const query = useTasks();
  const groups = groupTasks(query.data ?? [], useClock());
  const rejectedEdits = useTaskEdits().filter(({ syncStatus }) => syncStatus === "rejected");
  const [isDoneHidden, setIsDoneHidden] = useState(false);

  const sections = [
    ...Object.entries(UNFINISHED_GROUP_TITLES).map(([groupName, title]) => ({
      heading: { title },
      rows: groups.get(groupName) ?? [],
    })),
    createDoneSection(groups.get("done") ?? [], isDoneHidden, () => setIsDoneHidden(!isDoneHidden)),
  ];

  const handleDiscardPress = (edit) => {
    discardTaskEdit(edit);
    query.refetch();
  };

  const renderRejectedEdit = (edit) => (
    <Banner
      key={edit.task.id}
      tone="danger"
      icon={CircleAlert}
      message={`Your change to ${quoteTaskTitle(edit.task)} wasn't accepted. Make it again, or discard it.`}
      action={{ label: "Discard", onPress: () => handleDiscardPress(edit) }}
    />
  );

  return (
    <QuerySectionList
      query={query}
      header={rejectedEdits.length > 0 && rejectedEdits.map(renderRejectedEdit)}
      sections={sections}
      renderRow={(task) => <TaskRow task={task} />}
      emptyState={
        <StateView
          icon={ListChecks}
          title="No tasks yet"
          message="Add your own to-dos. Anything the department assigns you shows up here too."
        />
      }
      footer={
        query.isPartial && (
          <AppText variant="secondary" color="textMuted" isCentered>
            Any other tasks will appear once you're connected.
          </AppText>
        )
      }
      showsLastUpdated={!query.isPartial}
    />
  );
};

export default TaskList;
