import { focusManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import { useSessionStore } from "@/stores/session";

import { useServices } from "./useServices";

/** Keeps the socket connected, with the current token, while the app is in the foreground. */
export const useSocketConnection = () => {
  const { socketService } = useServices();
  const token = useSessionStore((session) => session.token);
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!isForeground) return undefined;
    socketService.connect(token);
    return socketService.disconnect;
  }, [socketService, token, isForeground]);
};

export const useSocketEvent = (eventName, listener) => {
  const { socketService } = useServices();
  useEffect(
    () => socketService.subscribe(eventName, listener),
    [socketService, eventName, listener],
  );
};
