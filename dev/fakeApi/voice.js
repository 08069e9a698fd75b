import { createErrorResponse, createPageResponse, createResponse } from "./responses";

// A vote is { pollId, optionId, answeredAt, voterId }, where voterId is a user's or a device's ID.
export const createState = () => ({ polls: [], votes: [], outcomes: [] });

const getVoterId = ({ user, deviceId }) => user?.id ?? deviceId;

const listCallerVotes = (request) =>
  request.state.votes.filter(({ voterId }) => voterId === getVoterId(request));

const serializeVote = (state, { pollId, optionId, answeredAt }) => ({
  pollId,
  optionId,
  answeredAt,
  results: state.polls
    .find(({ id }) => id === pollId)
    .options.map(({ id, label }) => ({
      optionId: id,
      label,
      voteCount: state.votes.filter((vote) => vote.optionId === id).length,
    })),
});

export const handlers = {
  "GET /polls": ({ state }) => createResponse({ items: state.polls }),
  "GET /votes": (request) =>
    createResponse({
      items: listCallerVotes(request).map((vote) => serializeVote(request.state, vote)),
    }),
  "POST /polls/{id}/vote": (request) => {
    const { state, pathParams, body } = request;
    if (listCallerVotes(request).some(({ pollId }) => pollId === pathParams.id))
      return createErrorResponse(409, "vote_duplicate");
    const vote = {
      pollId: pathParams.id,
      optionId: body.optionId,
      answeredAt: new Date().toISOString(),
      voterId: getVoterId(request),
    };
    state.votes.push(vote);
    return createResponse(serializeVote(state, vote), 201);
  },
  "POST /feedback": ({ body }) =>
    createResponse({ ...body, createdAt: new Date().toISOString() }, 201),
  "GET /outcomes": ({ state, query }) => createPageResponse(state.outcomes, query.cursor),
};
