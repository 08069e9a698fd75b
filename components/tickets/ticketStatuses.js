import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import MessageCircle from "lucide-react-native/icons/message-circle";

export const TICKET_STATUSES = {
  open: { label: "Open", tone: "primary", icon: Clock },
  answered: { label: "Answered", tone: "success", icon: MessageCircle },
  closed: { label: "Closed", tone: "neutral", icon: CircleCheck },
};
