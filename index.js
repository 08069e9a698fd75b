import { registerRootComponent } from "expo";
import { openSettings } from "expo-linking";

import AppRoot from "@/AppRoot";
import DueDatePicker from "@/components/tasks/DueDatePicker";
import { API_URL } from "@/config/config";
import { pickAttachments } from "@/services/attachmentPicker";
import { configureNetwork } from "@/services/network";
import { createSocketService } from "@/services/socket";

configureNetwork(API_URL);

const services = {
  apiUrl: API_URL,
  socketService: createSocketService(API_URL),
  openSystemSettings: openSettings,
  pickAttachments,
  DueDatePicker,
};

registerRootComponent(() => <AppRoot services={services} />);
