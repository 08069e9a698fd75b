import Layers from "lucide-react-native/icons/layers";

import Screen from "@/components/navigation/Screen";
import QuerySectionList from "@/components/query/QuerySectionList";
import { refetchActiveQueries } from "@/components/query/useRefreshControl";
import ModuleRow from "@/components/studies/ModuleRow";
import ProgressCard from "@/components/studies/ProgressCard";
import StudiesTiles from "@/components/studies/StudiesTiles";
import { combineQueries } from "@/hooks/queries";
import { useDeadlineList } from "@/hooks/useCalendar";
import { useClock } from "@/hooks/useClock";
import { useModules } from "@/hooks/useModules";
import { useProgress } from "@/hooks/useStudentRecord";
import { formatInlineDay } from "@/utils/dates";
import { groupDeadlinesByModule, selectModulesInProgress } from "@/utils/studies";

/** The student's current modules or, without a college record, every module with a deadline. */
const createSection = ({ modules, progress }, deadlinesByModule) =>
  progress
    ? {
        heading: { title: "Studying now" },
        rows: selectModulesInProgress(modules, progress.items),
        emptyIcon: Layers,
        emptyText: "No modules in progress",
      }
    : {
        heading: { title: "Modules with deadlines" },
        rows: modules.filter(({ id }) => deadlinesByModule.has(id)),
      };

const StudiesScreen = () => {
  const clock = useClock();
  const progressQuery = useProgress();
  const query = combineQueries({
    modules: useModules(),
    deadlines: useDeadlineList(),
    ...(progressQuery.data && { progress: progressQuery }),
  });
  const deadlinesByModule = groupDeadlinesByModule(query.data?.deadlines ?? [], clock);
  const hasSection = query.data && !progressQuery.isLoading;

  const renderRow = (module) => {
    const deadline = deadlinesByModule.get(module.id)?.[0];
    const subtitle = deadline && `Next deadline ${formatInlineDay(deadline.dueAt, clock)}`;
    return <ModuleRow module={module} subtitle={subtitle} />;
  };

  return (
    <Screen title="Studies" leading="menu">
      <QuerySectionList
        query={{ ...query, refetch: refetchActiveQueries }}
        header={
          <>
            <ProgressCard />
            <StudiesTiles />
          </>
        }
        sections={hasSection ? [createSection(query.data, deadlinesByModule)] : []}
        renderRow={renderRow}
      />
    </Screen>
  );
};

export default StudiesScreen;
