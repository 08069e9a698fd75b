import { router } from "expo-router";
import Award from "lucide-react-native/icons/award";
import Layers from "lucide-react-native/icons/layers";
import Library from "lucide-react-native/icons/library";
import ListChecks from "lucide-react-native/icons/list-checks";
import Lock from "lucide-react-native/icons/lock";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import Icon from "@/components/ui/Icon";
import Tile from "@/components/ui/Tile";
import { SPACING } from "@/constants/theme";
import { useUserId } from "@/hooks/queries";
import { useModules } from "@/hooks/useModules";
import { useScaledWidth } from "@/hooks/useScaledWidth";
import { useLatestGrade } from "@/hooks/useStudentRecord";
import { useDueTasks } from "@/hooks/useTasks";
import { formatGrade } from "@/utils/studies";
import { formatCount } from "@/utils/text";

// Below this scaled width, two columns would break a title.
const MIN_TWO_COLUMN_WIDTH = 280;

const SectionTile = ({ href, title, summary, icon, tone, isPrivate }) => {
  const isLocked = useUserId() === null && isPrivate;
  const flexBasis = useScaledWidth() >= MIN_TWO_COLUMN_WIDTH ? "40%" : "100%";
  return (
    <Card onPress={() => router.navigate(href)} style={[styles.tile, { flexBasis }]}>
      <View style={styles.icons}>
        <Tile icon={icon} tone={tone} />
        {isLocked && <Icon icon={Lock} color="textMuted" size={20} />}
      </View>
      <AppText variant="section" color="primary">
        {title}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {isLocked ? "Sign-in needed" : summary}
      </AppText>
    </Card>
  );
};

const StudiesTiles = () => {
  const latestGrade = useLatestGrade();
  const dueTaskCount = useDueTasks().length;
  const moduleCount = useModules().data?.length;
  return (
    <View style={styles.grid}>
      <SectionTile
        href="/grades"
        title="Grades"
        summary={latestGrade ? `Latest: ${formatGrade(latestGrade)}` : "Your results"}
        icon={Award}
        tone="success"
        isPrivate
      />
      <SectionTile
        href="/tasks"
        title="Tasks"
        summary={dueTaskCount ? `${dueTaskCount} due this week` : "Your to-do list"}
        icon={ListChecks}
        tone="warning"
        isPrivate
      />
      <SectionTile
        href="/modules"
        title="Modules"
        summary={moduleCount ? formatCount(moduleCount, "module") : "The curriculum"}
        icon={Layers}
      />
      <SectionTile
        href="/resources"
        title="Resources"
        summary="Papers and links"
        icon={Library}
        tone="violet"
      />
    </View>
  );
};

export default StudiesTiles;

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  tile: { flexGrow: 1, justifyContent: "flex-start", gap: 0 },
  icons: { flexDirection: "row", justifyContent: "space-between", marginBottom: SPACING.sm },
});
