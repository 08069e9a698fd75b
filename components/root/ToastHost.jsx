import { useEffect } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "@/components/ui/AppText";
import TextButton from "@/components/ui/TextButton";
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

  if (!toast) return null;

  const handleActionPress = () => {
    hideToast();
    toast.action.onPress();
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      <View
        style={[
          styles.toast,
          !toast.action && styles.inert,
          { backgroundColor: colors.text, marginBottom: insets.bottom + BOTTOM_OFFSET },
        ]}
      >
        <AppText role="alert" variant="secondary" color="background" style={styles.message}>
          {toast.message}
        </AppText>
        {toast.action && (
          <TextButton label={toast.action.label} color="background" onPress={handleActionPress} />
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

export default ToastHost;

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFillObject, justifyContent: "flex-end", pointerEvents: "box-none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
  },
  inert: { pointerEvents: "none" },
  message: { flex: 1, paddingVertical: 14 },
});
