import { useState } from "react";

import { openSignIn } from "@/components/navigation/links";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import FieldError from "@/components/ui/FieldError";
import { useUserId } from "@/hooks/queries";
import { useVoteSubmission } from "@/hooks/usePolls";

import PollOption, { PollOptionGroup, RadioIndicator } from "./PollOption";
import SubmissionError from "./SubmissionError";

const getFootnote = (poll, isFetching) => {
  if (poll.canVote) return "You can vote once, and your vote is final.";
  if (poll.isClosed) return "Voting has ended. Pull down to see the results.";
  return isFetching ? "Checking whether you've voted…" : "Reconnect to vote or to see your vote.";
};

const SignInPrompt = () => (
  <>
    <FieldError message="Someone has already voted on this phone. Sign in to see your vote or cast your own." />
    <Button label="Sign in" variant="secondary" onPress={openSignIn} />
  </>
);

const PollBallot = ({ poll, isFetching }) => {
  const isGuest = useUserId() === null;
  const submission = useVoteSubmission(poll.id);
  const [selectedOptionId, setSelectedOptionId] = useState(null);
  const [isValidated, setIsValidated] = useState(false);
  // Staff can replace the options until the first vote, which invalidates a selection.
  const hasSelection = poll.options.some(({ id }) => id === selectedOptionId);
  // The server hides an account's vote from a guest, so this refusal leaves no vote to show.
  const needsSignIn = isGuest && submission.error?.code === "vote_duplicate";

  const handleVotePress = () => {
    setIsValidated(true);
    if (hasSelection) submission.mutate(selectedOptionId);
  };

  return (
    <>
      <PollOptionGroup poll={poll}>
        {poll.options.map(({ id, label }) => (
          <PollOption
            key={id}
            label={label}
            isChecked={id === selectedOptionId}
            leading={
              <RadioIndicator isChecked={id === selectedOptionId} isDisabled={!poll.canVote} />
            }
            disabled={!poll.canVote || submission.isPending}
            onPress={() => setSelectedOptionId(id)}
          />
        ))}
      </PollOptionGroup>
      {poll.canVote && needsSignIn && <SignInPrompt />}
      {poll.canVote && !needsSignIn && (
        <>
          {isValidated && !hasSelection && <FieldError message="Choose an option" />}
          {hasSelection && <SubmissionError error={submission.error} />}
          <Button label="Vote" isLoading={submission.isPending} onPress={handleVotePress} />
        </>
      )}
      <AppText variant="caption" color="textMuted" isCentered>
        {getFootnote(poll, isFetching)}
      </AppText>
    </>
  );
};

export default PollBallot;
