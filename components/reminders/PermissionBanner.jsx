import BellOff from "lucide-react-native/icons/bell-off";

import Banner from "@/components/ui/Banner";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";

/** Links to the system's settings while notification permission is denied. */
const PermissionBanner = () => {
  const { isDenied, deniedNote } = useNotificationPermission();
  return isDenied ? <Banner icon={BellOff} {...deniedNote} /> : null;
};

export default PermissionBanner;
