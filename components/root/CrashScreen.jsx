import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Wrench from "lucide-react-native/icons/wrench";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "@/components/ui/Button";
import ScrollBody from "@/components/ui/ScrollBody";
import StateView from "@/components/ui/StateView";
import { useColors } from "@/hooks/useColors";
import { queryClient } from "@/services/queryClient";

/** The root error boundary's fallback. */
const CrashScreen = ({ retry }) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isRetrying, setIsRetrying] = useState(false);
  useEffect(() => {
    hideSplashScreen();
  }, []);

  // Cached data may have caused the error, so it is refetched first.
  const handleRetryPress = async () => {
    setIsRetrying(true);
    await queryClient.refetchQueries();
    retry();
  };

  return (
    <View style={{ flex: 1, backgroundColor: colors.background, paddingTop: insets.top }}>
      <StatusBar style="auto" />
      <ScrollBody>
        <StateView
          icon={Wrench}
          title="Something went wrong"
          message="Anything you've saved is safe. If this keeps happening, tell the department."
        >
          <Button
            label="Try again"
            icon={RotateCw}
            isLoading={isRetrying}
            onPress={handleRetryPress}
          />
        </StateView>
      </ScrollBody>
    </View>
  );
};

export default CrashScreen;
