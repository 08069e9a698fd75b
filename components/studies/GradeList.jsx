import Award from "lucide-react-native/icons/award";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import RefreshCw from "lucide-react-native/icons/refresh-cw";

import QuerySectionList from "@/components/query/QuerySectionList";
import Banner from "@/components/ui/Banner";
import StateView from "@/components/ui/StateView";
import { useClock } from "@/hooks/useClock";
import { useGrades } from "@/hooks/useStudentRecord";
import { groupItems } from "@/utils/collections";
import { formatDayAndTime } from "@/utils/dates";
import { isSyncStale } from "@/utils/studies";

import GradeRow from "./GradeRow";

const createModuleSections = (grades) =>
  [...groupItems(grades, (grade) => grade.moduleId)].map(([moduleId, rows]) => ({
    key: moduleId,
    heading: { title: rows[0].moduleTitle, detail: rows[0].moduleCode, variant: "cardTitle" },
    rows,
  }));

const SyncBanner = ({ syncedAt }) => {
  const clock = useClock();
  const message = `Last synced ${formatDayAndTime(syncedAt, clock)}`;
  return isSyncStale(syncedAt, clock) ? (
    <Banner icon={ClockAlert} message={`${message}. Your grades may be out of date.`} />
  ) : (
    <Banner icon={RefreshCw} tone="primary" message={message} />
  );
};

const GradeList = () => {
  const query = useGrades();
  const { items = [], syncedAt } = query.data ?? {};
  return (
    <QuerySectionList
      query={query}
      header={syncedAt && <SyncBanner syncedAt={syncedAt} />}
      sections={createModuleSections(items)}
      renderRow={(grade) => <GradeRow grade={grade} />}
      emptyState={
        <StateView
          icon={Award}
          title="No grades yet"
          message="Your results will appear here when the college releases them."
        />
      }
      showsLastUpdated={false}
    />
  );
};

export default GradeList;
