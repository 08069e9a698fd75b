import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { httpClient } from "./api/client";

/** Points the app at apiUrl, and feeds connectivity and foreground changes to TanStack Query. */
export const configureNetwork = (apiUrl) => {
  httpClient.defaults.baseURL = apiUrl;
  // NetInfo's default reachability URL is Google's, and configure() removes existing listeners.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 204,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
  );
  focusManager.setEventListener((setFocused) => {
    const handleAppState = (state) => setFocused(state !== "background");
    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener("change", handleAppState);
    return () => subscription.remove();
  });
};

/** Calls listener when the phone reconnects or the app returns to the foreground. */
export const subscribeToResume = (listener) => {
  const unsubscribeOnline = onlineManager.subscribe((isOnline) => isOnline && listener());
  const unsubscribeFocus = focusManager.subscribe((isFocused) => isFocused && listener());
  return () => {
    unsubscribeOnline();
    unsubscribeFocus();
  };
};

export const waitUntilForeground = async () => {
  if (focusManager.isFocused()) return;
  await new Promise((resolve) => {
    const unsubscribe = focusManager.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
};
