import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import LifeBuoy from "lucide-react-native/icons/life-buoy";

import { selectTab } from "@/components/navigation/TabbedScreen";
import QuerySectionList from "@/components/query/QuerySectionList";
import ListRow from "@/components/ui/ListRow";
import RowGroup from "@/components/ui/RowGroup";
import Tile from "@/components/ui/Tile";
import { useFaqs } from "@/hooks/useDirectory";

import EmptyDirectoryState from "./EmptyDirectoryState";
import FaqRow from "./FaqRow";

const HelpTab = () => {
  const query = useFaqs();
  const faqs = query.data ?? [];
  return (
    <QuerySectionList
      query={query}
      sections={[{ heading: { title: "Common questions" }, rows: faqs }]}
      renderRow={(faq) => <FaqRow faq={faq} />}
      footer={
        faqs.length > 0 && (
          <RowGroup>
            <ListRow
              title="Still stuck?"
              subtitle="Contact the department"
              leading={<Tile icon={LifeBuoy} />}
              onPress={() => selectTab("contact")}
            />
          </RowGroup>
        )
      }
      emptyState={
        <EmptyDirectoryState
          icon={CircleQuestionMark}
          title="No answers yet"
          message="Have a question? Ask the department."
        />
      }
    />
  );
};

export default HelpTab;
