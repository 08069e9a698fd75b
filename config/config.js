import Constants from "expo-constants";

export const API_URL = Constants.expoConfig?.extra?.apiUrl;
export const APP_VERSION = Constants.expoConfig?.version;
export const REQUEST_TIMEOUT_MS = 15_000;
