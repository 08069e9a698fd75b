import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

import AppRoot from "@/AppRoot";
import { configureNetwork } from "@/services/network";
import { createPushService } from "@/services/push";
import { createSocketService } from "@/services/socket";
import { showToast } from "@/stores/toast";

import { createFakeNotifications } from "./fakeNotifications";
import { createFakePush } from "./fakePush";
import { pickPreviewAttachments } from "./preview/attachmentPicker";
import PreviewDueDatePicker from "./preview/PreviewDueDatePicker";

const devServerHost = Constants.expoConfig.hostUri?.split(":")[0] ?? "localhost";

// End-to-end tests set homerowDevOptions before the bundle loads.
const options = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${devServerHost}:8000`,
  pushService: process.env.EXPO_PUBLIC_PUSH_SERVICE,
  notificationPermission: "granted",
  ...globalThis.homerowDevOptions,
};

// Required lazily, because expo-notifications starts native listeners when it is imported.
const loadPhoneServices = (pushService) =>
  require("@/phoneServices").createPhoneServices(pushService);

const createPreviewServices = () => {
  const notificationService = createFakeNotifications({
    permission: options.notificationPermission,
    onPresent: (notification) =>
      showToast(`Notification: ${notification.title}`, {
        label: "Open",
        onPress: () => notificationService.tapNotification(notification),
      }),
  });
  return {
    notificationService,
    backgroundTask: { setEnabled: async () => {} },
    openSystemSettings: () => showToast("On a phone, this opens Settings."),
    pickAttachments: pickPreviewAttachments,
    deleteAttachmentCopies: () => {},
    DueDatePicker: PreviewDueDatePicker,
  };
};

configureNetwork(options.apiUrl);

const socketService = createSocketService(options.apiUrl);
const pushService =
  options.pushService === "live" ? createPushService(socketService) : createFakePush();
const services = {
  apiUrl: options.apiUrl,
  socketService,
  pushService,
  ...(Platform.OS === "web" ? createPreviewServices() : loadPhoneServices(pushService)),
};

// Gives the debugger's console and end-to-end tests access to the stand-ins.
globalThis.homerowDevServices = services;

registerRootComponent(() => <AppRoot services={services} />);
