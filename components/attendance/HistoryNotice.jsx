import CloudOff from "lucide-react-native/icons/cloud-off";
import Smartphone from "lucide-react-native/icons/smartphone";
import { StyleSheet, View } from "react-native";

import { openSignIn } from "@/components/navigation/links";
import QueryBanners from "@/components/query/QueryBanners";
import Banner from "@/components/ui/Banner";
import { SPACING } from "@/constants/theme";
import { useUserId } from "@/hooks/queries";
import { getErrorMessage } from "@/utils/errorMessages";

const LOCAL_ONLY_MESSAGE = "Showing only what's on this phone.";

/** Says when the history lacks the server's records, or shows an outdated copy of them. */
const HistoryNotice = ({ recordsQuery }) => {
  const isGuest = useUserId() === null;
  if (recordsQuery.data) return <QueryBanners query={recordsQuery} style={styles.notice} />;
  return (
    <View style={styles.notice}>
      {recordsQuery.error ? (
        <Banner
          icon={CloudOff}
          message={`${getErrorMessage({ code: "server_unreachable" })}. ${LOCAL_ONLY_MESSAGE}`}
          action={{ label: "Retry", onPress: () => recordsQuery.refetch() }}
        />
      ) : (
        <Banner
          icon={Smartphone}
          tone="primary"
          message={LOCAL_ONLY_MESSAGE}
          action={isGuest && { label: "Sign in", onPress: openSignIn }}
        />
      )}
    </View>
  );
};

export default HistoryNotice;

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.md },
});
