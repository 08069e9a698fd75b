import { useLocalSearchParams } from "expo-router";

import EventScanner from "@/components/checkIn/EventScanner";
import Screen from "@/components/navigation/Screen";

const EventCheckInScreen = () => {
  const { id } = useLocalSearchParams();
  return (
    <Screen title="Check in">
      <EventScanner eventId={id} />
    </Screen>
  );
};

export default EventCheckInScreen;
