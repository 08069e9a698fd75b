import { useLocalSearchParams } from "expo-router";
import Paperclip from "lucide-react-native/icons/paperclip";

import Screen from "@/components/navigation/Screen";
import WebLinkRow from "@/components/navigation/WebLinkRow";
import { AnnouncementBadges } from "@/components/news/AnnouncementCard";
import QueryBody from "@/components/query/QueryBody";
import AppText from "@/components/ui/AppText";
import DetailHero from "@/components/ui/DetailHero";
import RowGroup from "@/components/ui/RowGroup";
import Tile from "@/components/ui/Tile";
import { useAnnouncement } from "@/hooks/useAnnouncements";
import { useClock } from "@/hooks/useClock";
import { formatClockTime, formatFullDate } from "@/utils/dates";
import { getHostname } from "@/utils/text";

const renderHero = (announcement) => (
  <DetailHero title={announcement.title}>
    <AnnouncementBadges announcement={announcement} />
  </DetailHero>
);

const AnnouncementScreen = () => {
  const clock = useClock();
  const query = useAnnouncement(useLocalSearchParams().id);
  return (
    <Screen title="News">
      <QueryBody query={query} renderHero={renderHero} skeletonShape="cards">
        {({ publishedAt, body, attachmentUrl }) => (
          <>
            <AppText variant="secondaryBold" color="textMuted">
              {formatFullDate(publishedAt, clock)} at {formatClockTime(publishedAt, clock)}
            </AppText>
            <AppText variant="paragraph" selectable>
              {body}
            </AppText>
            {attachmentUrl ? (
              <RowGroup>
                <WebLinkRow
                  title="Open attachment"
                  subtitle={getHostname(attachmentUrl)}
                  leading={<Tile icon={Paperclip} />}
                  url={attachmentUrl}
                />
              </RowGroup>
            ) : null}
          </>
        )}
      </QueryBody>
    </Screen>
  );
};

export default AnnouncementScreen;
