import { CameraView } from "expo-camera";
import Flashlight from "lucide-react-native/icons/flashlight";
import { useRef, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import FieldError from "@/components/ui/FieldError";
import IconButton from "@/components/ui/IconButton";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { parseCheckInPayload } from "@/utils/checkInCodes";
import { getErrorMessage } from "@/utils/errorMessages";

const CORNERS_PATH =
  "M16 27v-5a6 6 0 0 1 6-6h5M73 16h5a6 6 0 0 1 6 6v5M84 73v5a6 6 0 0 1-6 6h-5M27 84h-5a6 6 0 0 1-6-6v-5";

/** Calls onScan with the first valid payload. It reads no other until it is mounted again. */
const QrCamera = ({ onScan, onMountError }) => {
  const colors = useColors();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [scanStatus, setScanStatus] = useState("idle");
  // onBarcodeScanned fires again before the next render, so state cannot be the lock.
  const isLockedRef = useRef(false);

  const handleQrDetection = ({ data }) => {
    if (isLockedRef.current) return;
    if (!parseCheckInPayload(data)) {
      setScanStatus("invalid");
      return;
    }
    isLockedRef.current = true;
    setScanStatus("valid");
    onScan(data);
  };

  return (
    <>
      <CameraView
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
        onBarcodeScanned={handleQrDetection}
        onMountError={onMountError}
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.accent}
            strokeWidth={1.5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {scanStatus === "invalid" && (
        <Card tone="danger" style={styles.error}>
          <FieldError
            message={`${getErrorMessage({ code: "check_in_code_unknown" })}. Look for the event's check-in code.`}
          />
        </Card>
      )}
      <IconButton
        role="switch"
        aria-checked={isTorchOn}
        label="Torch"
        icon={Flashlight}
        variant={isTorchOn ? "filled" : "outlined"}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={[styles.torch, !isTorchOn && { backgroundColor: colors.background }]}
      />
      {scanStatus === "valid" && (
        <View style={[styles.progress, { backgroundColor: colors.scrim }]}>
          <ActivityIndicator aria-hidden size="large" color={colors.cream} />
          <AppText variant="bodyBold" color="cream">
            Checking you in…
          </AppText>
        </View>
      )}
    </>
  );
};

export default QrCamera;

const styles = StyleSheet.create({
  error: { margin: SPACING.md, paddingVertical: SPACING.sm },
  torch: { position: "absolute", right: SPACING.md, bottom: SPACING.md },
  progress: {
    ...StyleSheet.absoluteFillObject,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
  },
});
