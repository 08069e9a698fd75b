import { getList } from "./client";

/** @typedef {import("./client").Schemas} Schemas */

/** @returns {Promise<Schemas["GradeList"]>} The released grades, newest first. */
export const getGrades = () => getList("/me/grades");

/** @returns {Promise<Schemas["Progress"]>} */
export const getProgress = () => getList("/me/progress");
