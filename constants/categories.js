import BookOpen from "lucide-react-native/icons/book-open";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import FilePen from "lucide-react-native/icons/file-pen";
import Flag from "lucide-react-native/icons/flag";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

/** Announcement and notification categories, in display order. */
export const CATEGORIES = {
  urgent: { label: "Urgent", tone: "danger", icon: TriangleAlert },
  academic: { label: "Academic", tone: "primary", icon: BookOpen },
  events: { label: "Events", tone: "teal", icon: CalendarDays },
  exams: { label: "Exams", tone: "violet", icon: FilePen },
  deadlines: { label: "Deadlines", tone: "warning", icon: Flag },
};
