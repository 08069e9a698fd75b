import { useMutation, useQuery } from "@tanstack/react-query";

import { castVote, listPolls, listVotes } from "@/services/api/polls";
import { playResultHaptic } from "@/services/haptics";
import { createPersonalKey, createPublicKey, queryClient } from "@/services/queryClient";
import { showToast } from "@/stores/toast";
import { getErrorMessage } from "@/utils/errorMessages";
import { addVotingState } from "@/utils/polls";

import { combineQueries, usePersonalQuery, useUserId } from "./queries";
import { selectListRecord } from "./selectListRecord";
import { useClock } from "./useClock";

const POLLS_QUERY = { queryKey: createPublicKey("polls"), queryFn: listPolls };

const UNAVAILABLE_POLL_CODES = ["poll_closed", "not_found"];

/** The polls with their voting state. Cached polls are available before /votes has loaded. */
export const usePolls = (queryOptions) => {
  const clock = useClock();
  const polls = useQuery({ ...POLLS_QUERY, ...queryOptions });
  const votes = usePersonalQuery({
    queryKey: ["votes"],
    queryFn: listVotes,
    enabled: true,
    ...queryOptions,
  });
  return {
    ...combineQueries({ polls, votes }),
    data: polls.data?.map((poll) => addVotingState(poll, votes.data, clock)),
    dataUpdatedAt: polls.dataUpdatedAt,
  };
};

export const usePoll = (id) => selectListRecord(usePolls({ refetchOnMount: "always" }), id);

/** A mutation that takes an optionId. After a refusal, it is pending until the refetch ends. */
export const useVoteSubmission = (pollId) => {
  const votesKey = createPersonalKey(useUserId(), "votes");
  return useMutation({
    mutationFn: (optionId) => castVote(pollId, { optionId }),
    onSuccess: async (vote) => {
      // A /votes response that is still in flight may predate this vote.
      await queryClient.cancelQueries({ queryKey: votesKey });
      queryClient.setQueryData(
        votesKey,
        (votes) => votes && [vote, ...votes.filter((other) => other.pollId !== pollId)],
      );
      playResultHaptic("success");
      showToast("Thanks, your vote is in.");
    },
    onError: async (error) => {
      if (error.code === "server_unreachable") return;
      await Promise.all([
        queryClient.invalidateQueries({ queryKey: POLLS_QUERY.queryKey }),
        queryClient.invalidateQueries({ queryKey: votesKey }),
      ]);
      // In these cases the refetch unmounts the ballot and its error, so a toast gives the reason.
      const hasVote = queryClient.getQueryData(votesKey)?.some((vote) => vote.pollId === pollId);
      if (hasVote || UNAVAILABLE_POLL_CODES.includes(error.code)) showToast(getErrorMessage(error));
    },
  });
};
