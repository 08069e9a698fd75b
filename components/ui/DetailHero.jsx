import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";

import AppText from "./AppText";
import BadgeRow from "./BadgeRow";
import Hero from "./Hero";

const LONG_TITLE_LENGTH = 50;

/** The title of a detail screen, as the first child of its ScrollBody. Children are badges. */
const DetailHero = ({ title, children }) => (
  <Hero style={styles.hero}>
    {children ? <BadgeRow style={styles.badges}>{children}</BadgeRow> : null}
    <AppText
      role="heading"
      selectable
      variant={title.length > LONG_TITLE_LENGTH ? "title" : "detailTitle"}
      color="onAppBar"
    >
      {title}
    </AppText>
  </Hero>
);

export default DetailHero;

const styles = StyleSheet.create({
  hero: { marginTop: -SPACING.lg, marginHorizontal: -SPACING.lg, marginBottom: SPACING.xs },
  badges: { marginBottom: SPACING.xs },
});
