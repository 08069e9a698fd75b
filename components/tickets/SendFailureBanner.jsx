import CircleAlert from "lucide-react-native/icons/circle-alert";

import Banner from "@/components/ui/Banner";
import { useAccessibilityAnnouncement } from "@/hooks/useAccessibilityAnnouncement";
import { getErrorMessage } from "@/utils/errorMessages";

const SendFailureBanner = ({ error, onRetry }) => {
  const message = error && `Not sent. ${getErrorMessage(error)}`;
  useAccessibilityAnnouncement(message);
  if (!error) return null;
  return (
    <Banner
      icon={CircleAlert}
      tone="danger"
      message={message}
      action={{ label: "Retry", "aria-label": "Retry sending", onPress: onRetry }}
    />
  );
};

export default SendFailureBanner;
