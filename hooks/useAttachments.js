import { useMutation } from "@tanstack/react-query";

import { getAttachmentUrl } from "@/services/api/attachments";
import { addAttachments } from "@/stores/ticketDrafts";
import { showToast } from "@/stores/toast";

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
