import Vote from "lucide-react-native/icons/vote";

import { selectTab } from "@/components/navigation/TabbedScreen";
import QueryList from "@/components/query/QueryList";
import Button from "@/components/ui/Button";
import StateView from "@/components/ui/StateView";
import { usePolls } from "@/hooks/usePolls";

import PollCard from "./PollCard";

const PollsTab = () => {
  const query = usePolls();
  return (
    <QueryList
      query={query}
      renderItem={(poll) => <PollCard poll={poll} isFetching={query.isFetching} />}
      emptyState={
        <StateView
          icon={Vote}
          title="No polls right now"
          message="New polls and surveys will appear here. You can send feedback at any time."
        >
          <Button
            label="Write feedback"
            variant="secondary"
            onPress={() => selectTab("feedback")}
          />
        </StateView>
      }
    />
  );
};

export default PollsTab;
