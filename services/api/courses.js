import { getPublicItems } from "./client";

/** @returns {Promise<import("./client").Schemas["Course"][]>} */
export const listCourses = () => getPublicItems("/courses");
