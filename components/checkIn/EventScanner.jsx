import { useCameraPermissions } from "expo-camera";
import { router, useIsFocused } from "expo-router";
import CameraOff from "lucide-react-native/icons/camera-off";
import Keyboard from "lucide-react-native/icons/keyboard";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { openResult } from "@/components/attendance/links";
import PendingBanner from "@/components/attendance/PendingBanner";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import ScrollBody from "@/components/ui/ScrollBody";
import StateView from "@/components/ui/StateView";
import TextButton from "@/components/ui/TextButton";
import { COMPACT_FONT_SCALE, SPACING } from "@/constants/theme";
import { useAccount } from "@/hooks/useAccount";
import { useServices } from "@/hooks/useServices";
import { useCheckInMutation } from "@/hooks/useSubmissions";
import { subscribeToResume } from "@/services/network";
import { parseCheckInPayload } from "@/utils/checkInCodes";

import QrCamera from "./QrCamera";
import Viewfinder from "./Viewfinder";

/** The scanner in each permission state. eventId preselects the event for manual entry. */
const EventScanner = ({ eventId }) => {
  const { openSystemSettings } = useServices();
  const isFocused = useIsFocused();
  const studentId = useAccount().data?.studentId;
  const mutation = useCheckInMutation();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });
  const [hasMountError, setHasMountError] = useState(false);

  useEffect(() => subscribeToResume(refreshPermission), [refreshPermission]);

  const handlePayloadScan = (payload) => {
    if (studentId) {
      mutation.mutate({ ...parseCheckInPayload(payload), studentId }, { onSuccess: openResult });
    } else {
      router.push({ pathname: "/check-in/student-id", params: { payload } });
    }
  };

  const manualEntryButton = (
    <Button
      label="Type the code"
      icon={Keyboard}
      variant="secondary"
      onPress={() => router.navigate({ pathname: "/check-in/code", params: { eventId } })}
    />
  );

  const renderCameraState = () => {
    if (permission && !permission.granted) {
      return (
        <StateView
          icon={CameraOff}
          title="Camera is off"
          message="Allow camera access in Settings to scan, or type the code shown at the venue."
        >
          <Button label="Open Settings" onPress={() => openSystemSettings()} />
          {manualEntryButton}
          {permission.canAskAgain && (
            <TextButton label="Ask me again" onPress={requestPermission} />
          )}
        </StateView>
      );
    }
    if (hasMountError) {
      return (
        <StateView
          icon={CameraOff}
          title="Camera didn't start"
          message="Close any other app that's using it, or type the code shown at the venue."
        >
          <Button label="Try again" icon={RotateCw} onPress={() => setHasMountError(false)} />
          {manualEntryButton}
        </StateView>
      );
    }
    return (
      <>
        <View style={styles.instructions}>
          <AppText role="heading" variant="header" color="primary" isCentered>
            Scan the event code
          </AppText>
          <AppText
            variant="secondary"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            Point your camera at the code shown at the venue.
          </AppText>
        </View>
        <Viewfinder>
          {/* Only one camera preview can be active, and unfocused screens stay mounted. */}
          {permission && isFocused && (
            <QrCamera onScan={handlePayloadScan} onMountError={() => setHasMountError(true)} />
          )}
        </Viewfinder>
        {manualEntryButton}
      </>
    );
  };

  return (
    <ScrollBody>
      {!mutation.isPending && <PendingBanner />}
      {renderCameraState()}
    </ScrollBody>
  );
};

export default EventScanner;

const styles = StyleSheet.create({
  instructions: { gap: SPACING.xs },
});
