import { useNetInfo } from "@react-native-community/netinfo";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Globe from "lucide-react-native/icons/globe";
import { StyleSheet, View } from "react-native";

import Banner from "@/components/ui/Banner";
import { SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/useClock";
import { formatLastUpdated, isPhoneInCollegeTime } from "@/utils/dates";

/** The notes above cached content: that it could not be refreshed, and that times are the college's. */
const QueryBanners = ({ query, style }) => {
  const clock = useClock();
  const isOffline = useNetInfo().isConnected === false;
  const isOutdated = isOffline || Boolean(query.error);
  const isInCollegeTime = isPhoneInCollegeTime(clock);
  if (!isOutdated && isInCollegeTime) return null;

  const reason = isOffline ? "You're offline" : "Can't reach the server";
  return (
    <View style={[styles.banners, style]}>
      {isOutdated && (
        <Banner
          icon={CloudOff}
          message={
            query.dataUpdatedAt
              ? `${reason}. ${formatLastUpdated(query.dataUpdatedAt, clock)}`
              : reason
          }
          action={{
            label: query.isFetching ? "Trying…" : "Retry",
            disabled: query.isFetching,
            onPress: () => query.refetch(),
          }}
        />
      )}
      {!isInCollegeTime && (
        <Banner icon={Globe} tone="primary" message="Times are in college time" />
      )}
    </View>
  );
};

export default QueryBanners;

const styles = StyleSheet.create({
  banners: { gap: SPACING.sm },
});
