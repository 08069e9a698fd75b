import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import ActionMessage from "@/components/ui/ActionMessage";
import KeyboardSafeView from "@/components/ui/KeyboardSafeView";
import { RADII, SPACING } from "@/constants/theme";
import { useAccessibilityAnnouncement } from "@/hooks/useAccessibilityAnnouncement";
import { useColors } from "@/hooks/useColors";
import { hideToast, useToastStore } from "@/stores/toast";

const TOAST_DURATION_MS = 5000;
const ACTION_TOAST_DURATION_MS = 8000;
// Clears the raised tab button and a screen's footer button.
const BOTTOM_OFFSET = 100;

const ToastHost = () => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  useAccessibilityAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      hideToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const handleActionPress = () => {
    hideToast();
    toast.action.onPress();
  };

  return (
    <KeyboardSafeView style={styles.host}>
      {toast && (
        <View
          style={[
            styles.toast,
            !toast.action && styles.inert,
            { backgroundColor: colors.text, marginBottom: insets.bottom + BOTTOM_OFFSET },
          ]}
        >
          <ActionMessage
            role="alert"
            message={toast.message}
            color="background"
            action={toast.action && { label: toast.action.label, onPress: handleActionPress }}
          />
        </View>
      )}
    </KeyboardSafeView>
  );
};

export default ToastHost;

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFillObject, justifyContent: "flex-end", pointerEvents: "box-none" },
  toast: {
    flexDirection: "row",
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
  },
  inert: { pointerEvents: "none" },
});
