import { openURL } from "expo-linking";
import { router } from "expo-router";
import { openBrowserAsync } from "expo-web-browser";

import { BRAND_COLORS } from "@/constants/theme";
import { showToast } from "@/stores/toast";

export const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

export const openSignIn = () => router.navigate("/sign-in");

/** Opens an http or https URL in the in-app browser. */
export const openWebPage = async (url) => {
  try {
    await openBrowserAsync(url, {
      toolbarColor: BRAND_COLORS.navy,
      controlsColor: BRAND_COLORS.cream,
    });
  } catch {
    showToast("Couldn't open that link.");
  }
};

/** Opens a mailto: or tel: URL, and shows failureMessage if no app handles it. */
export const openExternalApp = async (url, failureMessage) => {
  try {
    await openURL(url);
  } catch {
    showToast(failureMessage);
  }
};
