import { useMutation } from "@tanstack/react-query";
import { uuid } from "expo-modules-core";
import { useRef, useState } from "react";

import { sendFeedback } from "@/services/api/feedback";
import { playResultHaptic } from "@/services/haptics";
import { recordSentFeedback } from "@/stores/sentFeedback";
import { isFeedbackTooLong, validateFeedback } from "@/utils/feedback";

import { useUserId } from "./queries";

const EMPTY_DRAFT = { topic: null, text: "", isAnonymous: true };

/** Sends { topic, text, anonymous }, under the same id for each retry of the same content. */
const useFeedbackSubmission = (userId) => {
  const idsByContent = useRef({});
  return useMutation({
    mutationFn: async (content) => {
      // The server compares the sender of named feedback too, and refuses a mismatch with a 409.
      const contentKey = JSON.stringify([content, content.anonymous ? null : userId]);
      idsByContent.current[contentKey] ??= uuid.v4();
      const id = idsByContent.current[contentKey];
      // Recorded first, because the server may store feedback whose response is lost.
      await recordSentFeedback(id, userId);
      return sendFeedback({ id, ...content });
    },
    // No refetch: the timing of an identified request could reveal an anonymous sender.
    onSuccess: () => {
      idsByContent.current = {};
      playResultHaptic("success");
    },
  });
};

export const useFeedbackForm = () => {
  const userId = useUserId();
  const submission = useFeedbackSubmission(userId);
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [isValidated, setIsValidated] = useState(false);
  const errors = validateFeedback(draft);

  const resetDraft = () => {
    setDraft(EMPTY_DRAFT);
    setIsValidated(false);
  };

  const submitDraft = () => {
    setIsValidated(true);
    if (errors.topic || errors.text) return;
    const anonymous = draft.isAnonymous || userId === null;
    submission.mutate(
      { topic: draft.topic, text: draft.text.trim(), anonymous },
      { onSuccess: resetDraft },
    );
  };

  return {
    draft,
    errors: {
      topic: isValidated ? errors.topic : null,
      text: isValidated || isFeedbackTooLong(draft.text) ? errors.text : null,
    },
    submission,
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    submitDraft,
  };
};
