import CircleCheck from "lucide-react-native/icons/circle-check";
import Sparkles from "lucide-react-native/icons/sparkles";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import BadgeRow from "@/components/ui/BadgeRow";
import Card, { CARD_PADDING } from "@/components/ui/Card";
import IconText from "@/components/ui/IconText";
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
        <IconText
          icon={Sparkles}
          text="Your feedback led to this"
          variant="secondaryBold"
          color="onPrimary"
          style={[styles.attribution, { backgroundColor: colors.primary }]}
        />
      )}
      <View style={styles.section}>
        <AppText variant="overline" color="textMuted">
          You said
        </AppText>
        <AppText>“{outcome.youSaid}”</AppText>
      </View>
      <View style={[styles.section, { backgroundColor: colors.successTint }]}>
        <BadgeRow>
          <IconText icon={CircleCheck} text="We did" variant="overline" color="success" />
          <AppText variant="caption" color="textMuted" style={styles.date}>
            {formatDayAndMonth(outcome.publishedAt, clock)}
          </AppText>
        </BadgeRow>
        <AppText variant="bodyBold">{outcome.weDid}</AppText>
      </View>
    </Card>
  );
};

export default OutcomeCard;

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  section: { gap: 2, paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.md },
  attribution: { paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.sm },
  date: { marginLeft: "auto" },
});
