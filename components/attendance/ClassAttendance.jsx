import BookOpen from "lucide-react-native/icons/book-open";
import History from "lucide-react-native/icons/history";

import QueryBody from "@/components/query/QueryBody";
import EmptyRow from "@/components/ui/EmptyRow";
import RowGroup from "@/components/ui/RowGroup";
import SectionHeading from "@/components/ui/SectionHeading";
import StateView from "@/components/ui/StateView";
import { useCourseList } from "@/hooks/useCourses";
import { useAttendanceHistory } from "@/hooks/useSubmissions";

import AttendanceForm from "./AttendanceForm";
import HistoryRow from "./HistoryRow";
import { openHistory } from "./links";

const RECENT_ENTRY_COUNT = 3;

/** The attendance form above the most recent history entries. */
const ClassAttendance = () => {
  const coursesQuery = useCourseList();
  const { entries } = useAttendanceHistory();
  return (
    <QueryBody query={coursesQuery} showsLastUpdated={false}>
      {(courses) => (
        <>
          {courses.length > 0 ? (
            <AttendanceForm courses={courses} />
          ) : (
            <StateView
              icon={BookOpen}
              title="No courses yet"
              message="You can mark attendance once the department has listed its courses."
            />
          )}
          <SectionHeading title="Recent" action={{ label: "See all", onPress: openHistory }} />
          <RowGroup>
            {entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
              <HistoryRow key={entry.id} entry={entry} showsDay />
            ))}
            {entries.length === 0 && (
              <EmptyRow icon={History} text="Attendance you mark will appear here." />
            )}
          </RowGroup>
        </>
      )}
    </QueryBody>
  );
};

export default ClassAttendance;
