import BookOpen from "lucide-react-native/icons/book-open";
import FileText from "lucide-react-native/icons/file-text";
import Link from "lucide-react-native/icons/link";

/** Resource types, in display order. */
export const RESOURCE_TYPES = {
  past_paper: { label: "Past paper", pluralLabel: "Past papers", tone: "violet", icon: FileText },
  material: { label: "Material", pluralLabel: "Materials", tone: "primary", icon: BookOpen },
  link: { label: "Link", pluralLabel: "Links", tone: "teal", icon: Link },
};
