import { useLocalSearchParams } from "expo-router";

import StudentIdForm from "@/components/checkIn/StudentIdForm";
import UnknownCodeState from "@/components/checkIn/UnknownCodeState";
import Screen from "@/components/navigation/Screen";
import ScrollBody from "@/components/ui/ScrollBody";
import { parseCheckInPayload } from "@/utils/checkInCodes";

const StudentIdScreen = () => {
  const { payload } = useLocalSearchParams();
  const scannedFields = parseCheckInPayload(String(payload));
  return (
    <Screen title="Check in">
      <ScrollBody>
        {scannedFields ? <StudentIdForm {...scannedFields} /> : <UnknownCodeState />}
      </ScrollBody>
    </Screen>
  );
};

export default StudentIdScreen;
