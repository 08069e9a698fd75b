import { registerRootComponent } from "expo";

import AppRoot from "@/AppRoot";
import { API_URL } from "@/config/config";
import { createPhoneServices } from "@/phoneServices";
import { configureNetwork } from "@/services/network";
import { createPushService } from "@/services/push";
import { createSocketService } from "@/services/socket";

configureNetwork(API_URL);

const socketService = createSocketService(API_URL);
const pushService = createPushService(socketService);
const services = {
  apiUrl: API_URL,
  socketService,
  pushService,
  ...createPhoneServices(pushService),
};

registerRootComponent(() => <AppRoot services={services} />);
