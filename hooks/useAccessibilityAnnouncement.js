import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak message whenever it changes. */
export const useAccessibilityAnnouncement = (message) => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
};
