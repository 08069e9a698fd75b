import { useLocalSearchParams } from "expo-router";

import SubmissionResult from "@/components/attendance/SubmissionResult";
import Screen from "@/components/navigation/Screen";
import { RemovedState } from "@/components/query/QueryFallback";
import ScrollBody from "@/components/ui/ScrollBody";
import { useSubmissionList } from "@/hooks/useSubmissions";

const ResultScreen = () => {
  const { id, reopened } = useLocalSearchParams();
  const submission = useSubmissionList().find((candidate) => candidate.id === id);
  if (submission)
    return <SubmissionResult submission={submission} isReopened={Boolean(reopened)} />;
  return (
    <Screen title="Attendance">
      <ScrollBody>
        <RemovedState />
      </ScrollBody>
    </Screen>
  );
};

export default ResultScreen;
