import { useEffect } from "react";

import { useSessionStore } from "@/stores/session";

import { useIsForeground } from "./useIsForeground";
import { useServices } from "./useServices";

/** Keeps the socket connected, with the current token, while the app is in the foreground. */
export const useSocketConnection = () => {
  const { socketService } = useServices();
  const token = useSessionStore((session) => session.token);
  const isForeground = useIsForeground();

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
