import { usePathname } from "expo-router";
import { useEffect } from "react";

import { useModules } from "@/hooks/useModules";
import { useNotificationSync } from "@/hooks/useNotificationSync";
import { useOfflinePrefetch } from "@/hooks/useOfflinePrefetch";
import { useSocketConnection } from "@/hooks/useSocket";
import { useSubmissionSync } from "@/hooks/useSubmissionSync";
import { useTaskSync } from "@/hooks/useTaskSync";
import { useTicketSync } from "@/hooks/useTicketSync";
import { subscribeToResume } from "@/services/network";
import { queryClient } from "@/services/queryClient";
import { revokePendingTokens } from "@/stores/session";

/** Runs the work that belongs to no screen. */
const BackgroundSync = () => {
  const pathname = usePathname();

  // Tabs stay mounted, so refetchOnMount does not refresh a screen that the student returns to.
  useEffect(() => {
    queryClient.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false });
  }, [pathname]);

  useEffect(() => {
    revokePendingTokens();
    return subscribeToResume(revokePendingTokens);
  }, []);

  useModules();
  useOfflinePrefetch();
  useSocketConnection();
  useNotificationSync();
  useSubmissionSync();
  useTaskSync();
  useTicketSync();
  return null;
};

export default BackgroundSync;
