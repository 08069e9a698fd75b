import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Vote from "lucide-react-native/icons/vote";

export const POLL_KINDS = {
  poll: { label: "Poll", tone: "primary", icon: Vote },
  survey: { label: "Survey", tone: "violet", icon: ClipboardList },
};
