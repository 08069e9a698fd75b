import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import Screen from "@/components/navigation/Screen";
import AppText from "@/components/ui/AppText";
import Logo from "@/components/ui/Logo";
import ScrollBody from "@/components/ui/ScrollBody";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

/** The navy screen of both sign-in steps. */
const SignInFrame = ({ title, leading, children }) => {
  const colors = useColors();
  return (
    <Screen leading={leading} background="appBar">
      <ScrollBody contentStyle={styles.content}>
        <View aria-hidden style={styles.artwork}>
          <Svg width="100%" height={120} style={StyleSheet.absoluteFill}>
            <Rect x="0%" y={24} width="72%" height={24} fill={colors.accent} />
            <Rect x="14%" y={48} width="72%" height={24} fill={colors.cream} />
            <Rect x="28%" y={72} width="72%" height={24} fill={colors.accent} />
          </Svg>
          <View style={[styles.logo, { backgroundColor: colors.appBar }]}>
            <Logo size={104} />
          </View>
        </View>
        <AppText role="heading" variant="hero" color="onAppBar">
          {title}
        </AppText>
        {children}
      </ScrollBody>
    </Screen>
  );
};

export default SignInFrame;

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  artwork: {
    height: 120,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: -SPACING.lg,
    marginBottom: SPACING.sm,
  },
  logo: { padding: SPACING.xs, borderRadius: 32 },
});
