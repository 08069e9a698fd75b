import { EventEmitter } from "node:events";

import DueDatePicker from "@/components/tasks/DueDatePicker";
import { createFakeNotifications } from "@/dev/fakeNotifications";
import { createFakePush } from "@/dev/fakePush";

const createFakeSocketService = () => {
  const emitter = new EventEmitter();
  return {
    connect: jest.fn(),
    disconnect: jest.fn(),
    subscribe: (eventName, listener) => {
      emitter.on(eventName, listener);
      return () => {
        emitter.off(eventName, listener);
      };
    },
    /** Delivers an event as the server would. */
    receiveEvent: (eventName, payload) => emitter.emit(eventName, payload),
  };
};

/** What an entry point hands to the app. */
export const createTestServices = () => ({
  apiUrl: "https://homerow.college.example",
  socketService: createFakeSocketService(),
  pushService: createFakePush(),
  notificationService: createFakeNotifications(),
  backgroundTask: { setEnabled: jest.fn() },
  openSystemSettings: jest.fn(),
  pickAttachments: jest.fn(),
  deleteAttachmentCopies: jest.fn(),
  DueDatePicker,
});
