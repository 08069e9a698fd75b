import { createGuestOptions, getList, httpClient, requireField } from "./client";

/** @typedef {import("./client").Schemas} Schemas */

/** @param {Schemas["NotificationCategories"]} categories */
export const replaceNotificationPreferences = async (deviceId, categories) =>
  requireField(
    await httpClient.put("/notification-preferences", { categories }, createGuestOptions(deviceId)),
    "categories",
  );

export const deleteNotificationPreferences = () => httpClient.delete("/notification-preferences");

/** @returns {Promise<Schemas["NotificationFeed"]>} */
export const listNotifications = (cursor) => getList("/notifications", { params: { cursor } });
