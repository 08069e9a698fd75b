import { router } from "expo-router";

import ListRow from "@/components/ui/ListRow";
import Tile from "@/components/ui/Tile";
import { CATEGORIES } from "@/constants/categories";
import { useClock } from "@/hooks/useClock";
import { formatAge } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

const AnnouncementRow = ({ announcement }) => {
  const clock = useClock();
  const { label, tone, icon } = CATEGORIES[announcement.category];
  return (
    <ListRow
      title={announcement.title}
      subtitle={joinDetails(label, formatAge(announcement.publishedAt, clock))}
      leading={<Tile tone={tone} icon={icon} />}
      onPress={() => router.navigate(`/announcements/${announcement.id}`)}
    />
  );
};

export default AnnouncementRow;
