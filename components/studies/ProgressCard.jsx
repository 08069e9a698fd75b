import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Lock from "lucide-react-native/icons/lock";
import { StyleSheet, View } from "react-native";

import { openSignIn } from "@/components/navigation/links";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Icon from "@/components/ui/Icon";
import Skeleton from "@/components/ui/Skeleton";
import { SPACING } from "@/constants/theme";
import { useUserId } from "@/hooks/queries";
import { useAccount } from "@/hooks/useAccount";
import { useProgress } from "@/hooks/useStudentRecord";

import YearProgressBar from "./YearProgressBar";

const CardFrame = ({ icon = ChevronRight, message, onPress, children }) => (
  <Card onPress={onPress}>
    <View style={styles.heading}>
      <AppText variant="section" color="primary" style={styles.title}>
        Your progress
      </AppText>
      <Icon icon={icon} color="textMuted" size={20} />
    </View>
    {message && <AppText color="textMuted">{message}</AppText>}
    {children}
  </Card>
);

const openProgress = () => router.navigate("/progress");

/** The progress of the student's current year, or the reason that it can't be shown. */
const ProgressCard = () => {
  const isGuest = useUserId() === null;
  const { data: account, error: accountError } = useAccount();
  const { data: progress, error: progressError } = useProgress();

  if (isGuest) {
    return (
      <CardFrame icon={Lock} message="Sign in with your college email to follow your credits.">
        <Button label="Sign in" onPress={openSignIn} />
      </CardFrame>
    );
  }
  if (progress) {
    const yearProgress = progress.years.find(({ year }) => year === account.programmeYear);
    return (
      <CardFrame onPress={openProgress}>
        <YearProgressBar yearProgress={yearProgress} />
      </CardFrame>
    );
  }
  if (account?.studentId === null) {
    return <CardFrame message="Your record isn't linked yet." onPress={openProgress} />;
  }
  if (accountError || progressError) {
    return <CardFrame message="Can't load your progress right now." onPress={openProgress} />;
  }
  return <Skeleton shape="cards" count={1} />;
};

export default ProgressCard;

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flex: 1 },
});
