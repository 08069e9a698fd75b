import "@expo/metro-runtime";

import AppRoot from "@/AppRoot";
import DueDatePicker from "@/components/tasks/DueDatePicker";
import { pickAttachments } from "@/services/attachmentPicker";
import { configureNetwork } from "@/services/network";
import { createSocketService } from "@/services/socket";
import { showToast } from "@/stores/toast";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";

import { pickPreviewAttachments } from "./preview/attachmentPicker";
import PreviewDueDatePicker from "./preview/PreviewDueDatePicker";

const devServerHost = Constants.expoConfig.hostUri?.split(":")[0] ?? "localhost";

// End-to-end tests set homerowDevOptions before the bundle loads.
const options = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${devServerHost}:8000`,
  ...globalThis.homerowDevOptions,
};

const phoneServices = { openSystemSettings: openSettings, pickAttachments, DueDatePicker };

const previewServices = {
  openSystemSettings: () => showToast("On a phone, this opens Settings."),
  pickAttachments: pickPreviewAttachments,
  DueDatePicker: PreviewDueDatePicker,
};

configureNetwork(options.apiUrl);

const services = {
  apiUrl: options.apiUrl,
  socketService: createSocketService(options.apiUrl),
  ...(Platform.OS === "web" ? previewServices : phoneServices),
};

registerRootComponent(() => <AppRoot services={services} />);
