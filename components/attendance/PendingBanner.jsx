import CloudOff from "lucide-react-native/icons/cloud-off";

import Banner from "@/components/ui/Banner";
import { useSubmissionList } from "@/hooks/useSubmissions";
import { isPending } from "@/utils/submissions";
import { formatCount } from "@/utils/text";

import { openHistory } from "./links";

const PendingBanner = () => {
  const pendingCount = useSubmissionList().filter(isPending).length;
  if (pendingCount === 0) return null;
  return (
    <Banner
      icon={CloudOff}
      message={`${formatCount(pendingCount, "record")} waiting to send`}
      action={{ label: "View", onPress: openHistory }}
    />
  );
};

export default PendingBanner;
