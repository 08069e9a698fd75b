import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import { OUTLINE_WIDTH, RADII, SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/useClock";
import { useColors } from "@/hooks/useColors";
import { formatClockTime, formatRelativeDay } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import AttachmentLink from "./AttachmentLink";

const AUTHORS = {
  student: { name: "You", fill: "primary", outline: "primary", content: "onPrimary" },
  staff: { name: "Department office", fill: "surface", outline: "border", content: "text" },
};

const MessageBubble = ({
  message: { author, body, attachments, sentAt, isFirstOfDay, isSending },
}) => {
  const clock = useClock();
  const colors = useColors();
  const { name, fill, outline, content } = AUTHORS[author];
  const isOwn = author === "student";
  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      {isFirstOfDay && (
        <AppText role="heading" variant="captionBold" color="textMuted" style={styles.day}>
          {formatRelativeDay(sentAt, clock)}
        </AppText>
      )}
      <View
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.staffBubble,
          { backgroundColor: colors[fill], borderColor: colors[outline] },
        ]}
      >
        <AppText color={content} selectable>
          {body.trim()}
        </AppText>
        {attachments.map((attachment) => (
          <AttachmentLink key={attachment.id} attachment={attachment} />
        ))}
      </View>
      <AppText variant="caption" color="textMuted">
        {isSending ? "Sending…" : joinDetails(name, formatClockTime(sentAt, clock))}
      </AppText>
    </View>
  );
};

export default MessageBubble;

const styles = StyleSheet.create({
  message: { alignItems: "flex-start", gap: SPACING.xs, paddingTop: SPACING.md },
  ownMessage: { alignItems: "flex-end" },
  day: { alignSelf: "center", marginVertical: SPACING.xs },
  bubble: {
    maxWidth: "85%",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: 16,
  },
  ownBubble: { borderBottomRightRadius: RADII.badge },
  staffBubble: { borderBottomLeftRadius: RADII.badge },
});
