import LogIn from "lucide-react-native/icons/log-in";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Hero from "@/components/ui/Hero";
import Logo from "@/components/ui/Logo";
import Touchable from "@/components/ui/Touchable";
import { COMPACT_FONT_SCALE, SPACING } from "@/constants/theme";
import { useUserId } from "@/hooks/queries";
import { useAccount } from "@/hooks/useAccount";
import { joinDetails } from "@/utils/text";

const AccountSummary = ({ onPress }) => {
  const account = useAccount().data;
  const [title, subtitle] = account?.studentId
    ? [account.displayName, joinDetails(account.studentId, `Year ${account.programmeYear}`)]
    : ["Signed in", account?.email];
  return (
    <Touchable onPress={onPress}>
      <AppText
        variant="bodyBold"
        color="onAppBar"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {title}
      </AppText>
      <AppText
        variant="secondary"
        color="onAppBarMuted"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {subtitle}
      </AppText>
    </Touchable>
  );
};

const DrawerAccount = ({ onNavigate }) => {
  const insets = useSafeAreaInsets();
  const isGuest = useUserId() === null;
  return (
    <Hero style={[styles.hero, { paddingTop: insets.top + SPACING.lg }]}>
      <View style={styles.brand}>
        <Logo size={44} />
        <AppText variant="header" color="onAppBar">
          Homerow
        </AppText>
      </View>
      {isGuest ? (
        <Button
          label="Sign in"
          icon={LogIn}
          variant="onAppBar"
          onPress={() => onNavigate("/sign-in")}
        />
      ) : (
        <AccountSummary onPress={() => onNavigate("/settings")} />
      )}
    </Hero>
  );
};

export default DrawerAccount;

const styles = StyleSheet.create({
  hero: { gap: SPACING.lg, paddingLeft: 20 },
  brand: { flexDirection: "row", alignItems: "center", gap: SPACING.md, marginBottom: SPACING.sm },
});
