import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import AppText from "./AppText";
import Illustration from "./Illustration";

/** An empty, error, prompt or result state, centred in a scrolling parent. Children are actions. */
const StateView = ({ icon, tone = "primary", titleColor = tone, title, message, children }) => (
  <View style={styles.state}>
    <Illustration icon={icon} tone={tone} />
    <AppText role="heading" variant="stateTitle" color={titleColor} isCentered style={styles.title}>
      {title}
    </AppText>
    <AppText color="textMuted" isCentered>
      {message}
    </AppText>
    {children ? <View style={styles.actions}>{children}</View> : null}
  </View>
);

export default StateView;

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  title: { marginTop: SPACING.md },
  actions: { gap: SPACING.md, marginTop: SPACING.sm },
});
