import ArchiveX from "lucide-react-native/icons/archive-x";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Unplug from "lucide-react-native/icons/unplug";

import { goBack } from "@/components/navigation/links";
import Button from "@/components/ui/Button";
import Skeleton from "@/components/ui/Skeleton";
import StateView from "@/components/ui/StateView";

export const RemovedState = () => (
  <StateView
    icon={ArchiveX}
    title="This was removed"
    message="It's no longer available, or the link is out of date."
  >
    <Button label="Go back" variant="secondary" onPress={goBack} />
  </StateView>
);

/** The state of a query that has no data to show: loading, removed or failed. */
const QueryFallback = ({ query, skeletonShape }) => {
  if (!query.error) return <Skeleton shape={skeletonShape} />;
  if (query.error.code === "not_found") return <RemovedState />;
  return (
    <StateView
      icon={Unplug}
      title="Can't reach the server"
      message="Check your connection and try again."
    >
      <Button
        label="Try again"
        icon={RotateCw}
        variant="secondary"
        onPress={() => query.refetch()}
      />
    </StateView>
  );
};

export default QueryFallback;
