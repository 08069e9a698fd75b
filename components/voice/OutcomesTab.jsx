import MessagesSquare from "lucide-react-native/icons/messages-square";

import { selectTab } from "@/components/navigation/TabbedScreen";
import QueryList from "@/components/query/QueryList";
import Button from "@/components/ui/Button";
import StateView from "@/components/ui/StateView";
import { useOutcomes } from "@/hooks/useOutcomes";

import OutcomeCard from "./OutcomeCard";

const OutcomesTab = () => (
  <QueryList
    query={useOutcomes()}
    renderItem={(outcome) => <OutcomeCard outcome={outcome} />}
    emptyState={
      <StateView
        icon={MessagesSquare}
        title="No changes yet"
        message="When student feedback leads to a change, you'll see it here."
      >
        <Button label="Write feedback" variant="secondary" onPress={() => selectTab("feedback")} />
      </StateView>
    }
  />
);

export default OutcomesTab;
