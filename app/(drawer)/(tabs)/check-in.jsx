import History from "lucide-react-native/icons/history";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import ClassAttendance from "@/components/attendance/ClassAttendance";
import { openHistory } from "@/components/attendance/links";
import EventScanner from "@/components/checkIn/EventScanner";
import Screen from "@/components/navigation/Screen";
import IconButton from "@/components/ui/IconButton";
import SegmentedControl from "@/components/ui/SegmentedControl";
import { SPACING } from "@/constants/theme";

const KIND_OPTIONS = [
  { value: "check_in", label: "Event" },
  { value: "attendance", label: "Class attendance" },
];

const CheckInScreen = () => {
  const [kind, setKind] = useState("check_in");
  return (
    <Screen
      title="Check in"
      leading="menu"
      actions={
        <IconButton variant="onAppBar" icon={History} label="History" onPress={openHistory} />
      }
    >
      <View style={styles.kindControl}>
        <SegmentedControl
          label="Check in to"
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
      </View>
      {kind === "check_in" ? <EventScanner /> : <ClassAttendance />}
    </Screen>
  );
};

export default CheckInScreen;

const styles = StyleSheet.create({
  kindControl: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
