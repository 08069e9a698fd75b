import { httpClient, requireField } from "./client";

/**
 * @param {import("./client").Schemas["FeedbackRequest"]} body
 * @returns {Promise<import("./client").Schemas["Feedback"]>}
 */
export const sendFeedback = async (body) =>
  requireField(await httpClient.post("/feedback", body, { isAnonymous: body.anonymous }), "id");
