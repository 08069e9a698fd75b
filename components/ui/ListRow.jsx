import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "@/constants/theme";

import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

// Below this many points of width for each unit of font scale, a badge would squeeze the title.
const MIN_INLINE_BADGE_WIDTH = 360;

/**
 * A row of a RowGroup or QuerySectionList. `leading`, `children` (under the subtitle) and
 * `trailing` (a chevron by default) are part of the row's button; `action` is a control beside it.
 * `badge` replaces `trailing`, and moves under the text on a narrow screen or with large text.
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
  ...touchableProps
}) => {
  const isPressable = Boolean(touchableProps.onPress);
  const { width, fontScale } = useWindowDimensions();
  const inlineBadge = width / fontScale >= MIN_INLINE_BADGE_WIDTH && badge;
  const chevron = isPressable && !action && (
    <Icon icon={ChevronRight} color="textMuted" size={20} />
  );
  const Container = isPressable ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container style={styles.content} {...touchableProps}>
        {leading}
        <View style={styles.text}>
          {title ? (
            <AppText
              variant="bodyBold"
              color={titleColor}
              numberOfLines={isPressable ? 3 : undefined}
            >
              {title}
            </AppText>
          ) : null}
          {subtitle ? (
            <AppText
              variant="secondary"
              color="textMuted"
              numberOfLines={isPressable ? 2 : undefined}
            >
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
