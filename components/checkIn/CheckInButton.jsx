import { router } from "expo-router";
import ScanLine from "lucide-react-native/icons/scan-line";
import { StyleSheet } from "react-native";

import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import Icon from "@/components/ui/Icon";
import { COMPACT_FONT_SCALE, KEYCAP_EDGE_WIDTH, RADII, SPACING } from "@/constants/theme";

/** A row's action that opens the scanner for event. */
const CheckInButton = ({ event }) => (
  <Card
    tone="success"
    aria-label={`Check in to ${event.title}`}
    onPress={() => router.navigate(`/events/${event.id}/check-in`)}
    style={styles.button}
  >
    <Icon icon={ScanLine} color="success" size={18} />
    <AppText variant="captionBold" color="success" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      Check in
    </AppText>
  </Card>
);

export default CheckInButton;

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    gap: 0,
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
    borderBottomWidth: KEYCAP_EDGE_WIDTH,
    borderRadius: RADII.field,
  },
});
