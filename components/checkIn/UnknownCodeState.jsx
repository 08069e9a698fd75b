import { describeRejection } from "@/components/attendance/results";
import { goBack } from "@/components/navigation/links";
import Button from "@/components/ui/Button";
import StateView from "@/components/ui/StateView";

const UnknownCodeState = () => (
  <StateView {...describeRejection("check_in_code_unknown")}>
    <Button label="Try again" onPress={goBack} />
  </StateView>
);

export default UnknownCodeState;
