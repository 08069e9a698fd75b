import { getList, getPublicItems, httpClient, requireField } from "./client";

/** @typedef {import("./client").Schemas} Schemas */

/** @returns {Promise<Schemas["Poll"][]>} */
export const listPolls = () => getPublicItems("/polls");

/** @returns {Promise<Schemas["Vote"][]>} */
export const listVotes = async () => (await getList("/votes")).items;

/**
 * @param {string} pollId
 * @param {Schemas["VoteRequest"]} body
 * @returns {Promise<Schemas["Vote"]>}
 */
export const castVote = async (pollId, body) =>
  requireField(await httpClient.post(`/polls/${pollId}/vote`, body), "results");
