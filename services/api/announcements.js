import { getList, getPublicRecord, PUBLIC_OPTIONS } from "./client";

/** @returns {Promise<import("./client").Schemas["AnnouncementPage"]>} */
export const listAnnouncements = ({ category, cursor }) =>
  getList("/announcements", { ...PUBLIC_OPTIONS, params: { category, cursor } });

/** @returns {Promise<import("./client").Schemas["Announcement"]>} */
export const getAnnouncement = (id) => getPublicRecord("/announcements", id);
