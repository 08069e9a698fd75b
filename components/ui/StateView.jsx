import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "@/constants/theme";

import AppText from "./AppText";
import Illustration from "./Illustration";

// Below this window height, the full-size layout would put the actions off the screen.
const MIN_FULL_SIZE_HEIGHT = 700;

/** An empty, error, prompt or result state, centred in a scrolling parent. Children are actions. */
const StateView = ({ icon, tone = "primary", titleColor = tone, title, message, children }) => {
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
  return (
    <View style={[styles.state, isCompact && styles.compactState]}>
      <Illustration icon={icon} tone={tone} scale={isCompact ? 0.72 : 1} />
      <AppText
        role="heading"
        variant="stateTitle"
        color={titleColor}
        isCentered
        style={!isCompact && styles.title}
      >
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
};

export default StateView;

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  compactState: { paddingVertical: SPACING.lg },
  title: { marginTop: SPACING.md },
  actions: { gap: SPACING.md, marginTop: SPACING.sm },
});
