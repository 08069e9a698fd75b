import ClubsTab from "@/components/connect/ClubsTab";
import ContactTab from "@/components/connect/ContactTab";
import HelpTab from "@/components/connect/HelpTab";
import StaffTab from "@/components/connect/StaffTab";
import TabbedScreen from "@/components/navigation/TabbedScreen";

const TABS = [
  { value: "clubs", label: "Clubs", content: <ClubsTab /> },
  { value: "staff", label: "Staff", content: <StaffTab /> },
  { value: "help", label: "Help", content: <HelpTab /> },
  { value: "contact", label: "Contact", content: <ContactTab /> },
];

const ConnectScreen = () => <TabbedScreen title="Connect" tabs={TABS} />;

export default ConnectScreen;
