import { getList, getPublicRecord } from "./client";

/** @returns {Promise<import("./client").Schemas["AnnouncementPage"]>} */
export const listAnnouncements = ({ category, cursor }) =>
  getList("/announcements", { params: { category, cursor }, isPublic: true });

/** @returns {Promise<import("./client").Schemas["Announcement"]>} */
export const getAnnouncement = (id) => getPublicRecord("/announcements", id);
