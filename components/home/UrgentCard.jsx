import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import Icon from "@/components/ui/Icon";
import { CATEGORIES } from "@/constants/categories";
import { SPACING } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useScaledWidth";
import { createExcerpt } from "@/utils/text";

const UrgentCard = ({ announcement }) => {
  const isLargeText = useIsLargeText();
  return (
    <Card
      tone="danger"
      onPress={() => router.navigate(`/announcements/${announcement.id}`)}
      style={styles.card}
    >
      {!isLargeText && <Icon icon={CATEGORIES.urgent.icon} color="danger" size={24} />}
      <View style={styles.text}>
        <AppText variant="overline" color="danger">
          Urgent
        </AppText>
        <AppText variant="bodyBold" numberOfLines={3}>
          {announcement.title}
        </AppText>
        <AppText variant="secondary" color="textMuted" numberOfLines={isLargeText ? 2 : 1}>
          {createExcerpt(announcement.body)}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="danger" size={20} />
    </Card>
  );
};

export default UrgentCard;

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
