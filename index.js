import { registerRootComponent } from "expo";
import { openSettings } from "expo-linking";

import AppRoot from "@/AppRoot";
import DueDatePicker from "@/components/tasks/DueDatePicker";
import { API_URL } from "@/config/config";
import { pickAttachments } from "@/services/attachmentPicker";
import { defineBackgroundTask } from "@/services/backgroundTask";
import { configureNetwork } from "@/services/network";
import { createNotificationService } from "@/services/notifications";
import { createPushService } from "@/services/push";
import { createSocketService } from "@/services/socket";
import { runBackgroundRefresh } from "@/stores/backgroundRefresh";

configureNetwork(API_URL);

const socketService = createSocketService(API_URL);
const services = {
  apiUrl: API_URL,
  socketService,
  pushService: createPushService(socketService),
  notificationService: createNotificationService(),
  backgroundTask: defineBackgroundTask(() => runBackgroundRefresh(services)),
  openSystemSettings: openSettings,
  pickAttachments,
  DueDatePicker,
};

registerRootComponent(() => <AppRoot services={services} />);
