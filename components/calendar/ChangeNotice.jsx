import CalendarClock from "lucide-react-native/icons/calendar-clock";

import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import { useClock } from "@/hooks/useClock";
import { describeChange } from "@/utils/calendarItems";

/** Says that staff moved an event or deadline: a line in its row, or a banner on its detail. */
const ChangeNotice = ({ item, isBanner }) => {
  const message = describeChange(item, useClock());
  if (!message) return null;
  if (isBanner) return <Banner icon={CalendarClock} message={message} />;
  return (
    <AppText variant="captionBold" color="warning" numberOfLines={3}>
      {message}
    </AppText>
  );
};

export default ChangeNotice;
