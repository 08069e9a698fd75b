import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";

import BackgroundSync from "@/components/root/BackgroundSync";
import ClockProvider from "@/components/root/ClockProvider";
import NavigationTheme from "@/components/root/NavigationTheme";
import ToastHost from "@/components/root/ToastHost";
import { useStartup } from "@/hooks/useStartup";
import { queryClient } from "@/services/queryClient";

export { default as ErrorBoundary } from "@/components/root/CrashScreen";

// Puts the tabs under a deep-linked screen, so that it has a way back.
export const unstable_settings = { anchor: "(drawer)" };

SplashScreen.preventAutoHideAsync();

const AppNavigator = () => {
  const isReady = useStartup();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ClockProvider>
        <StatusBar style="light" />
        <NavigationTheme>
          <Stack screenOptions={{ headerShown: false }} />
        </NavigationTheme>
        <BackgroundSync />
        <ToastHost />
      </ClockProvider>
    </QueryClientProvider>
  );
};

export default AppNavigator;
