import { useMutation } from "@tanstack/react-query";

import { deleteAccountData } from "@/services/api/privacy";
import { clearPhoneData } from "@/stores/accountLifecycle";

import { useNotificationReset } from "./useNotificationReset";

/** Deletes on the server first, so that a failure leaves the session in place for a retry. */
export const useDataDeletion = () => {
  const resetNotifications = useNotificationReset();
  return useMutation({
    mutationFn: async ({ isSignedIn }) => {
      await resetNotifications();
      if (isSignedIn) await deleteAccountData();
      await clearPhoneData();
    },
  });
};
