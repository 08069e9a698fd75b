import AppText from "@/components/ui/AppText";
import { useClock } from "@/hooks/useClock";
import { formatLastUpdated } from "@/utils/dates";

const LastUpdated = ({ query }) => (
  <AppText variant="caption" color="textMuted" isCentered>
    {formatLastUpdated(query.dataUpdatedAt, useClock())}
  </AppText>
);

export default LastUpdated;
