import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "@/components/ui/AppText";
import Hero from "@/components/ui/Hero";
import Logo from "@/components/ui/Logo";
import Touchable from "@/components/ui/Touchable";
import { SPACING } from "@/constants/theme";
import { useUserId } from "@/hooks/queries";
import { useAccount } from "@/hooks/useAccount";

const describeAccount = (account) =>
  account?.studentId
    ? {
        title: account.displayName,
        subtitle: `${account.studentId} · Year ${account.programmeYear}`,
        href: "/settings",
      }
    : { title: "Signed in", subtitle: account?.email, href: "/settings" };

const GUEST_DESCRIPTION = {
  title: "Sign in",
  subtitle: "See your grades and tasks",
  href: "/sign-in",
};

const DrawerAccount = ({ onNavigate }) => {
  const insets = useSafeAreaInsets();
  const account = useAccount().data;
  const { title, subtitle, href } = useUserId() ? describeAccount(account) : GUEST_DESCRIPTION;
  return (
    <Hero style={[styles.hero, { paddingTop: insets.top + SPACING.lg }]}>
      <View style={styles.brand}>
        <Logo size={44} />
        <AppText variant="header" color="onAppBar">
          Homerow
        </AppText>
      </View>
      <Touchable onPress={() => onNavigate(href)}>
        <AppText variant="bodyBold" color="onAppBar" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color="onAppBarMuted" numberOfLines={2}>
          {subtitle}
        </AppText>
      </Touchable>
    </Hero>
  );
};

export default DrawerAccount;

const styles = StyleSheet.create({
  hero: { paddingLeft: 20 },
  brand: { flexDirection: "row", alignItems: "center", gap: SPACING.md, marginBottom: SPACING.xs },
});
