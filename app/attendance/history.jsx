import { router } from "expo-router";
import History from "lucide-react-native/icons/history";

import HistoryNotice from "@/components/attendance/HistoryNotice";
import HistoryRow from "@/components/attendance/HistoryRow";
import Screen from "@/components/navigation/Screen";
import QuerySectionList from "@/components/query/QuerySectionList";
import Button from "@/components/ui/Button";
import StateView from "@/components/ui/StateView";
import { useClock } from "@/hooks/useClock";
import { useAttendanceHistory } from "@/hooks/useSubmissions";
import { flushSubmissionQueue } from "@/stores/submissionDelivery";
import { groupItems } from "@/utils/collections";
import { describeDay, getEpochDay } from "@/utils/dates";

const createDaySections = (entries, clock) =>
  [...groupItems(entries, ({ recordedAt }) => getEpochDay(recordedAt, clock))].map(
    ([epochDay, rows]) => {
      const { name, date } = describeDay(epochDay, clock);
      return { key: epochDay, heading: { title: name, detail: date }, rows };
    },
  );

const HistoryScreen = () => {
  const clock = useClock();
  const { entries, recordsQuery } = useAttendanceHistory();
  // This phone's submissions are listed even while the server's records are unavailable.
  const hasContent = entries.length > 0 || !recordsQuery.isEnabled || Boolean(recordsQuery.data);
  const query = {
    data: hasContent ? entries : undefined,
    dataUpdatedAt: recordsQuery.dataUpdatedAt,
    error: recordsQuery.error,
    refetch: () =>
      Promise.all([flushSubmissionQueue(), recordsQuery.isEnabled && recordsQuery.refetch()]),
  };

  return (
    <Screen title="History">
      <QuerySectionList
        query={query}
        sections={createDaySections(entries, clock)}
        renderRow={(entry) => <HistoryRow entry={entry} />}
        ListHeaderComponent={hasContent ? <HistoryNotice recordsQuery={recordsQuery} /> : null}
        showsLastUpdated={Boolean(recordsQuery.data)}
        emptyState={
          <StateView
            icon={History}
            title="No attendance yet"
            message="Classes you mark and events you check in to will appear here."
          >
            <Button label="Mark attendance" onPress={() => router.dismissTo("/attendance")} />
          </StateView>
        }
      />
    </Screen>
  );
};

export default HistoryScreen;
