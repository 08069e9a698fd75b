import { router } from "expo-router";
import ChartBar from "lucide-react-native/icons/chart-bar";

import QuerySectionList from "@/components/query/QuerySectionList";
import ListRow from "@/components/ui/ListRow";
import StateView from "@/components/ui/StateView";
import { useProgress } from "@/hooks/useStudentRecord";
import { groupItems } from "@/utils/collections";
import { formatProgressCredits, spellNumber } from "@/utils/studies";
import { joinDetails } from "@/utils/text";

import ModuleStatusBadge from "./ModuleStatusBadge";
import ProgressChart from "./ProgressChart";

const createYearSections = (items) =>
  [...groupItems(items, (item) => item.year)].map(([year, yearItems]) => ({
    heading: { title: `Year ${spellNumber(year)} modules` },
    rows: yearItems.map((item) => ({ ...item, id: item.moduleId })),
  }));

const renderRow = (item) => (
  <ListRow
    title={item.moduleTitle}
    subtitle={joinDetails(item.moduleCode, formatProgressCredits(item))}
    badge={<ModuleStatusBadge status={item.status} />}
    onPress={() => router.navigate(`/modules/${item.moduleId}`)}
  />
);

const ProgressList = () => {
  const query = useProgress();
  const { items = [], years } = query.data ?? {};
  return (
    <QuerySectionList
      query={query}
      header={items.length > 0 && <ProgressChart years={years} />}
      sections={createYearSections(items)}
      renderRow={renderRow}
      emptyState={
        <StateView
          icon={ChartBar}
          title="No progress to show yet"
          message="Your credits will appear here once the department adds your modules."
        />
      }
    />
  );
};

export default ProgressList;
