import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import { useState } from "react";

import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import FieldError from "@/components/ui/FieldError";
import IconButton from "@/components/ui/IconButton";
import Sheet from "@/components/ui/Sheet";
import { useServices } from "@/hooks/useServices";

// A toast would appear behind the sheet, so results are shown in the sheet itself.
const SubscriptionOptions = () => {
  const feedUrl = `${useServices().apiUrl}/calendar.ics`;
  const [hasNoHandler, setHasNoHandler] = useState(false);
  const [isCopied, setIsCopied] = useState(false);

  const handleSubscribePress = () =>
    openURL(feedUrl.replace(/^https?:/, "webcal:")).catch(() => setHasNoHandler(true));

  const handleCopyPress = async () => setIsCopied(await setStringAsync(feedUrl));

  return (
    <>
      <AppText>
        See every event and deadline in your own calendar. If one moves, it moves there too.
      </AppText>
      <Button label="Subscribe" icon={CalendarPlus} onPress={handleSubscribePress} />
      {hasNoHandler && (
        <FieldError message="No calendar app opened the link. Use the address below instead." />
      )}
      <AppText variant="secondary" color="textMuted">
        Using Google Calendar or Outlook? On their website, add a calendar from this address.
      </AppText>
      <Card>
        <AppText variant="secondaryBold" selectable>
          {feedUrl}
        </AppText>
      </Card>
      <Button
        label={isCopied ? "Copied" : "Copy address"}
        icon={isCopied ? Check : Copy}
        variant="secondary"
        onPress={handleCopyPress}
      />
    </>
  );
};

const CalendarSubscriptionButton = () => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="onAppBar"
        icon={CalendarPlus}
        label="Add to my calendar"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title="Add to my calendar" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <SubscriptionOptions />
      </Sheet>
    </>
  );
};

export default CalendarSubscriptionButton;
