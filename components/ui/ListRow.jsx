import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useIsLargeText, useScaledWidth } from "@/hooks/useScaledWidth";

import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

// Below this scaled width, a badge beside the title would make it wrap.
const MIN_INLINE_BADGE_WIDTH = 360;

/**
 * A row of a RowGroup or QuerySectionList. `leading`, `children` (under the subtitle) and
 * `trailing` (a chevron by default) are part of the row's button; `action` is a control beside it.
 * `badge` replaces `trailing`, and moves under the text on a narrow screen or with large text.
 * `leading` is decoration, which large text omits. A pressable row truncates its text by default.
 */
const ListRow = ({
  title,
  titleColor,
  subtitle,
  leading,
  badge,
  trailing,
  action,
  children,
  onPress,
  isTruncated = Boolean(onPress),
  ...touchableProps
}) => {
  const isLargeText = useIsLargeText();
  const getLineLimit = (lineCount) => (isTruncated ? lineCount * (isLargeText ? 2 : 1) : undefined);
  const inlineBadge = useScaledWidth() >= MIN_INLINE_BADGE_WIDTH && badge;
  const chevron = onPress && !action && <Icon icon={ChevronRight} color="textMuted" size={20} />;
  const Container = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container style={styles.content} onPress={onPress} {...touchableProps}>
        {!isLargeText && leading}
        <View style={styles.text}>
          {title ? (
            <AppText variant="bodyBold" color={titleColor} numberOfLines={getLineLimit(3)}>
              {title}
            </AppText>
          ) : null}
          {subtitle ? (
            <AppText variant="secondary" color="textMuted" numberOfLines={getLineLimit(2)}>
              {subtitle}
            </AppText>
          ) : null}
          {children}
          {badge && !inlineBadge ? <View style={styles.stackedBadge}>{badge}</View> : null}
        </View>
        {inlineBadge || (trailing === undefined ? chevron : trailing)}
      </Container>
      {action}
    </View>
  );
};

export default ListRow;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  content: {
    flex: 1,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  stackedBadge: { alignSelf: "flex-start", marginTop: 2 },
  text: { flex: 1, gap: 2 },
});
