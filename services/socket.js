import { io } from "socket.io-client";

/** The app's one Socket.IO connection. Missed events are not replayed: refetch on "connect". */
export const createSocketService = (apiUrl) => {
  const socket = io(apiUrl, {
    transports: ["websocket"],
    autoConnect: false,
    reconnectionDelayMax: 30_000,
  });
  return {
    connect: (token) => {
      socket.auth = { token };
      socket.connect();
    },
    disconnect: () => {
      socket.disconnect();
    },
    subscribe: (eventName, listener) => {
      socket.on(eventName, listener);
      return () => {
        socket.off(eventName, listener);
      };
    },
  };
};
