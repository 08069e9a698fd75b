import { router } from "expo-router";
import Pin from "lucide-react-native/icons/pin";
import { StyleSheet } from "react-native";

import AppText from "@/components/ui/AppText";
import Badge from "@/components/ui/Badge";
import BadgeRow from "@/components/ui/BadgeRow";
import Card from "@/components/ui/Card";
import { CATEGORIES } from "@/constants/categories";
import { useClock } from "@/hooks/useClock";
import { formatAge } from "@/utils/dates";
import { createExcerpt } from "@/utils/text";

export const AnnouncementBadges = ({ announcement: { category, pinned } }) => (
  <>
    <Badge label={CATEGORIES[category].label} tone={CATEGORIES[category].tone} />
    {pinned && <Badge label="Pinned" tone="neutral" icon={Pin} />}
  </>
);

const AnnouncementCard = ({ announcement }) => (
  <Card onPress={() => router.navigate(`/announcements/${announcement.id}`)} style={styles.card}>
    <BadgeRow style={styles.metadata}>
      <AnnouncementBadges announcement={announcement} />
      <AppText variant="caption" color="textMuted" style={styles.age}>
        {formatAge(announcement.publishedAt, useClock())}
      </AppText>
    </BadgeRow>
    <AppText variant="cardTitle" numberOfLines={3}>
      {announcement.title}
    </AppText>
    <AppText variant="secondary" color="textMuted" numberOfLines={2}>
      {createExcerpt(announcement.body)}
    </AppText>
  </Card>
);

export default AnnouncementCard;

const styles = StyleSheet.create({
  card: { gap: 2 },
  metadata: { marginBottom: 6 },
  age: { marginLeft: "auto" },
});
