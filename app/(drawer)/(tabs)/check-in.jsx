import History from "lucide-react-native/icons/history";

import ClassAttendance from "@/components/attendance/ClassAttendance";
import { openHistory } from "@/components/attendance/links";
import EventScanner from "@/components/checkIn/EventScanner";
import TabbedScreen from "@/components/navigation/TabbedScreen";
import IconButton from "@/components/ui/IconButton";

const TABS = [
  { value: "event", label: "Event", content: <EventScanner /> },
  { value: "attendance", label: "Class attendance", content: <ClassAttendance /> },
];

const CheckInScreen = () => (
  <TabbedScreen
    title="Check in"
    leading="menu"
    actions={<IconButton variant="onAppBar" icon={History} label="History" onPress={openHistory} />}
    tabs={TABS}
  />
);

export default CheckInScreen;
