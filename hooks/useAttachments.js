import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { getAttachmentUrl } from "@/services/api/attachments";
import { addAttachments, useTicketDraftStore } from "@/stores/ticketDrafts";
import { showToast } from "@/stores/toast";

import { useUserId } from "./queries";
import { useServices } from "./useServices";

/** Returns a function that opens the file picker and adds its selection to the draft. */
export const useAttachmentPicker = (draftKey) => {
  const { pickAttachments } = useServices();
  return async () => {
    try {
      addAttachments(draftKey, await pickAttachments());
    } catch {
      showToast("Couldn't open your files. Please try again.");
    }
  };
};

/** A mutation, because a signed URL expires and must not be cached. */
export const useAttachmentUrlRequest = () => useMutation({ mutationFn: getAttachmentUrl });

/** Deletes the picker's copies once no draft needs them, so that none outlives its session. */
export const useAttachmentCleanup = () => {
  const { deleteAttachmentCopies } = useServices();
  const userId = useUserId();
  const hasAttachments = useTicketDraftStore((drafts) =>
    Object.values(drafts).some((draft) => draft.attachments.length > 0),
  );
  useEffect(() => {
    if (!hasAttachments) deleteAttachmentCopies();
  }, [deleteAttachmentCopies, hasAttachments, userId]);
};
