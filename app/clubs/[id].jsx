import { useLocalSearchParams } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import Mail from "lucide-react-native/icons/mail";

import { composeEmail } from "@/components/connect/contactLinks";
import Screen from "@/components/navigation/Screen";
import QueryBody from "@/components/query/QueryBody";
import DetailHero from "@/components/ui/DetailHero";
import ListRow from "@/components/ui/ListRow";
import RowGroup from "@/components/ui/RowGroup";
import TextSection from "@/components/ui/TextSection";
import Tile from "@/components/ui/Tile";
import { useDepartment } from "@/hooks/useDepartment";
import { useClub } from "@/hooks/useDirectory";

const renderHero = (club) => <DetailHero title={club.name} />;

const ClubScreen = () => {
  const query = useClub(useLocalSearchParams().id);
  const department = useDepartment().data;
  return (
    <Screen title="Club">
      <QueryBody query={query} renderHero={renderHero}>
        {(club) => (
          <>
            <RowGroup>
              <ListRow
                title={club.meetingInfo || "To be announced"}
                subtitle="When and where it meets"
                leading={<Tile tone="teal" icon={Clock} />}
              />
              {department && (
                <ListRow
                  role="link"
                  title="Ask about this club"
                  subtitle="Email the department office"
                  leading={<Tile icon={Mail} />}
                  onPress={() => composeEmail(department.departmentEmail)}
                />
              )}
            </RowGroup>
            <TextSection title="About" text={club.description} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
};

export default ClubScreen;
