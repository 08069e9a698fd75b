import CircleAlert from "lucide-react-native/icons/circle-alert";

import { useAccessibilityAnnouncement } from "@/hooks/useAccessibilityAnnouncement";

import IconText from "./IconText";

/** Shows and announces message. Renders nothing without one. */
const FieldError = ({ message, color = "danger" }) => {
  useAccessibilityAnnouncement(message);
  if (!message) return null;
  return <IconText accessible role="alert" icon={CircleAlert} text={message} color={color} />;
};

export default FieldError;
