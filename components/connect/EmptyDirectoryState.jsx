import { selectTab } from "@/components/navigation/TabbedScreen";
import Button from "@/components/ui/Button";
import StateView from "@/components/ui/StateView";

/** A StateView for an empty tab of Connect, which offers the Contact tab. */
const EmptyDirectoryState = (stateProps) => (
  <StateView {...stateProps}>
    <Button label="Contact us" variant="secondary" onPress={() => selectTab("contact")} />
  </StateView>
);

export default EmptyDirectoryState;
