import { router } from "expo-router";

import Button from "@/components/ui/Button";
import StateView from "@/components/ui/StateView";

/** A StateView for an empty tab of Connect, which offers the Contact tab. */
const EmptyDirectoryState = (stateProps) => (
  <StateView {...stateProps}>
    <Button
      label="Contact us"
      variant="secondary"
      onPress={() => router.setParams({ tab: "contact" })}
    />
  </StateView>
);

export default EmptyDirectoryState;
