import { router } from "expo-router";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Mail from "lucide-react-native/icons/mail";
import MapPin from "lucide-react-native/icons/map-pin";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Phone from "lucide-react-native/icons/phone";

import QueryBody from "@/components/query/QueryBody";
import ListRow from "@/components/ui/ListRow";
import RowGroup from "@/components/ui/RowGroup";
import SectionHeading from "@/components/ui/SectionHeading";
import Tile from "@/components/ui/Tile";
import { useUserId } from "@/hooks/queries";
import { useDepartment } from "@/hooks/useDepartment";

import { composeEmail, dialNumber } from "./contactLinks";

const ContactTab = () => {
  const query = useDepartment();
  const isGuest = useUserId() === null;
  return (
    <QueryBody query={query}>
      {({ departmentName, departmentEmail, departmentPhone, departmentOffice }) => (
        <>
          <SectionHeading title="Department office" />
          <RowGroup>
            <ListRow
              title={departmentName}
              subtitle={departmentOffice}
              leading={<Tile icon={MapPin} />}
            />
            <ListRow
              role="link"
              title="Email us"
              subtitle={departmentEmail}
              leading={<Tile icon={Mail} />}
              trailing={null}
              onPress={() => composeEmail(departmentEmail)}
            />
            {departmentPhone ? (
              <ListRow
                role="link"
                title="Call us"
                subtitle={departmentPhone}
                leading={<Tile icon={Phone} />}
                trailing={null}
                onPress={() => dialNumber(departmentPhone)}
              />
            ) : null}
          </RowGroup>
          <SectionHeading title="In the app" />
          <RowGroup>
            <ListRow
              title="Open a support ticket"
              subtitle={
                isGuest ? "Sign in to get a private reply" : "Get a private reply from staff"
              }
              leading={<Tile tone="teal" icon={LifeBuoy} />}
              onPress={() => router.navigate("/tickets/new")}
            />
            <ListRow
              title="Send feedback"
              subtitle="Tell us what could be better"
              leading={<Tile tone="violet" icon={MessageSquareText} />}
              onPress={() => router.navigate("/voice?tab=feedback")}
            />
          </RowGroup>
        </>
      )}
    </QueryBody>
  );
};

export default ContactTab;
