import ClassAttendance from "@/components/attendance/ClassAttendance";
import Screen from "@/components/navigation/Screen";

const AttendanceScreen = () => (
  <Screen title="Attendance">
    <ClassAttendance />
  </Screen>
);

export default AttendanceScreen;
