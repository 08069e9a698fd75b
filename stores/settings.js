import { deleteNotificationPreferences } from "@/services/api/notifications";
import { isLeadTime } from "@/utils/reminders";
import { createSerialQueue } from "@/utils/serialQueue";

import { createPersistedStore } from "./createPersistedStore";
import { useSessionStore } from "./session";

const INITIAL_CATEGORIES = {
  urgent: false,
  academic: false,
  events: false,
  exams: false,
  deadlines: false,
};

export const useSettingsStore = createPersistedStore({
  name: "settings",
  version: 1,
  initialState: {
    categories: INITIAL_CATEGORIES,
    /** @type {"synced" | "pending" | "failed"} Whether the push service has `categories`. */
    registrationStatus: "synced",
    defaultLeadMinutes: 1440,
  },
  isValidState: ({ categories, defaultLeadMinutes }) =>
    Object.keys(INITIAL_CATEGORIES).every((name) => typeof categories[name] === "boolean") &&
    isLeadTime(defaultLeadMinutes),
});

// Requests run in order, so that older categories never replace newer ones on the server.
const enqueueRequest = createSerialQueue();

export const hasEnabledCategory = ({ categories }) => Object.values(categories).includes(true);

export const setDefaultLeadMinutes = (defaultLeadMinutes) =>
  useSettingsStore.setState({ defaultLeadMinutes });

export const setCategoryEnabled = (category, isEnabled) =>
  useSettingsStore.setState(({ categories }) => ({
    categories: { ...categories, [category]: isEnabled },
    registrationStatus: "pending",
  }));

/** Marks enabled categories as unsent, in case the server has lost the device's preferences. */
export const invalidateRegistration = () => {
  if (hasEnabledCategory(useSettingsStore.getState())) {
    useSettingsStore.setState({ registrationStatus: "pending" });
  }
};

/** Sends the categories if they are unsent. A failure is recorded in registrationStatus. */
export const registerCategories = (pushService) =>
  enqueueRequest(async () => {
    const { categories, registrationStatus } = useSettingsStore.getState();
    if (registrationStatus === "synced") return;
    const status = await pushService.register(useSessionStore.getState().deviceId, categories).then(
      () => "synced",
      () => "failed",
    );
    if (categories === useSettingsStore.getState().categories) {
      await useSettingsStore.setState({ registrationStatus: status });
    }
  });

/** Rejects, and changes nothing, if the server cannot delete the device's preferences. */
export const deleteSettings = () =>
  enqueueRequest(async () => {
    await deleteNotificationPreferences();
    await useSettingsStore.setState(useSettingsStore.getInitialState());
  });
