import Screen from "@/components/navigation/Screen";
import GradeList from "@/components/studies/GradeList";
import StudentRecordGate from "@/components/studies/StudentRecordGate";

const GradesScreen = () => (
  <Screen title="Grades">
    <StudentRecordGate subject="grades">
      <GradeList />
    </StudentRecordGate>
  </Screen>
);

export default GradesScreen;
