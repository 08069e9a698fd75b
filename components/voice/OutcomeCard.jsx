import CircleCheck from "lucide-react-native/icons/circle-check";
import Sparkles from "lucide-react-native/icons/sparkles";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Card, { CARD_PADDING } from "@/components/ui/Card";
import Icon from "@/components/ui/Icon";
import { SPACING } from "@/constants/theme";
import { useUserId } from "@/hooks/queries";
import { useClock } from "@/hooks/useClock";
import { useColors } from "@/hooks/useColors";
import { useHasSentFeedback } from "@/stores/sentFeedback";
import { formatDayAndMonth } from "@/utils/dates";

const OutcomeCard = ({ outcome }) => {
  const colors = useColors();
  const clock = useClock();
  const isFromOwnFeedback = useHasSentFeedback(outcome.feedbackIds, useUserId());
  return (
    <Card accessible style={[styles.card, isFromOwnFeedback && { borderColor: colors.primary }]}>
      {isFromOwnFeedback && (
        <View style={[styles.row, styles.attribution, { backgroundColor: colors.primary }]}>
          <Icon icon={Sparkles} color="onPrimary" size={16} />
          <AppText variant="secondaryBold" color="onPrimary" style={styles.attributionText}>
            Your feedback led to this
          </AppText>
        </View>
      )}
      <View style={styles.section}>
        <AppText variant="overline" color="textMuted">
          You said
        </AppText>
        <AppText>“{outcome.youSaid}”</AppText>
      </View>
      <View style={[styles.section, { backgroundColor: colors.successTint }]}>
        <View style={styles.row}>
          <Icon icon={CircleCheck} color="success" size={16} />
          <AppText variant="overline" color="success">
            We did
          </AppText>
          <AppText variant="caption" color="textMuted" style={styles.date}>
            {formatDayAndMonth(outcome.publishedAt, clock)}
          </AppText>
        </View>
        <AppText variant="bodyBold">{outcome.weDid}</AppText>
      </View>
    </Card>
  );
};

export default OutcomeCard;

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  section: { gap: 2, paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.md },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  attribution: { paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.sm },
  attributionText: { flex: 1 },
  date: { marginLeft: "auto" },
});
