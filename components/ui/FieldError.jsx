import CircleAlert from "lucide-react-native/icons/circle-alert";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useAccessibilityAnnouncement } from "@/hooks/useAccessibilityAnnouncement";

import AppText from "./AppText";
import Icon from "./Icon";

/** Shows and announces message. Renders nothing without one. */
const FieldError = ({ message, color = "danger" }) => {
  useAccessibilityAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon icon={CircleAlert} color={color} size={16} />
      <AppText variant="secondary" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

export default FieldError;

const styles = StyleSheet.create({
  error: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  message: { flexShrink: 1 },
});
