import { router } from "expo-router";
import Coffee from "lucide-react-native/icons/coffee";

import Button from "@/components/ui/Button";
import StateView from "@/components/ui/StateView";

const EmptyWeekState = () => (
  <StateView
    icon={Coffee}
    title="A quiet week"
    message="Deadlines, events and news from the department will appear here."
  >
    <Button
      label="Browse modules"
      variant="secondary"
      onPress={() => router.navigate("/modules")}
    />
  </StateView>
);

export default EmptyWeekState;
