import Screen from "@/components/navigation/Screen";
import ProgressList from "@/components/studies/ProgressList";
import StudentRecordGate from "@/components/studies/StudentRecordGate";

const ProgressScreen = () => (
  <Screen title="Progress">
    <StudentRecordGate subject="progress">
      <ProgressList />
    </StudentRecordGate>
  </Screen>
);

export default ProgressScreen;
