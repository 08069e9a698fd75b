import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";

import Screen from "@/components/navigation/Screen";
import Button from "@/components/ui/Button";
import ScrollBody from "@/components/ui/ScrollBody";
import StateView from "@/components/ui/StateView";

const NotFoundScreen = () => (
  <Screen title="Homerow">
    <ScrollBody>
      <StateView
        icon={Compass}
        title="Page not found"
        message="That link doesn't lead anywhere in Homerow."
      >
        <Button label="Go to Home" onPress={() => router.dismissTo("/")} />
      </StateView>
    </ScrollBody>
  </Screen>
);

export default NotFoundScreen;
