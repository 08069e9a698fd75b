import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { OUTLINE_WIDTH, RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import Button from "./Button";
import FieldError from "./FieldError";
import Overlay from "./Overlay";
import StateView from "./StateView";

/** The confirmation of a destructive action. */
const Dialog = ({
  isOpen,
  icon,
  title,
  message,
  error,
  confirmLabel,
  cancelLabel,
  isConfirming,
  onConfirm,
  onCancel,
}) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      isOpen={isOpen}
      onClose={onCancel}
      style={[
        styles.overlay,
        { paddingTop: insets.top + SPACING.lg, paddingBottom: insets.bottom + SPACING.lg },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.primary }]}
      >
        <StateView icon={icon} tone="danger" titleColor="primary" title={title} message={message}>
          <FieldError message={error} />
          <Button
            label={confirmLabel}
            variant="danger"
            isLoading={isConfirming}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            isDisabled={isConfirming}
            onPress={onCancel}
          />
        </StateView>
      </ScrollView>
    </Overlay>
  );
};

export default Dialog;

const styles = StyleSheet.create({
  overlay: { alignItems: "center", justifyContent: "center", paddingHorizontal: SPACING.lg },
  content: { paddingTop: SPACING.sm },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 400,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.chip,
  },
});
