import { getPublicItems } from "./client";

/** @returns {Promise<import("./client").Schemas["Club"][]>} */
export const listClubs = () => getPublicItems("/clubs");

/** @returns {Promise<import("./client").Schemas["Contact"][]>} */
export const listStaffContacts = () => getPublicItems("/staff");

/** @returns {Promise<import("./client").Schemas["Faq"][]>} */
export const listFaqs = () => getPublicItems("/faqs");
