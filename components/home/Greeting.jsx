import AppText from "@/components/ui/AppText";
import Hero from "@/components/ui/Hero";
import { COMPACT_FONT_SCALE } from "@/constants/theme";
import { useClock } from "@/hooks/useClock";
import { formatFullDate, formatLastUpdated } from "@/utils/dates";
import { getGreeting } from "@/utils/homeSections";
import { joinDetails } from "@/utils/text";

const Greeting = ({ updatedAt }) => {
  const clock = useClock();
  return (
    <Hero>
      <AppText variant="hero" color="onAppBar" numberOfLines={1} adjustsFontSizeToFit>
        {getGreeting(clock)}
      </AppText>
      <AppText variant="caption" color="onAppBarMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {joinDetails(
          formatFullDate(clock.now, clock),
          updatedAt && formatLastUpdated(updatedAt, clock),
        )}
      </AppText>
    </Hero>
  );
};

export default Greeting;
