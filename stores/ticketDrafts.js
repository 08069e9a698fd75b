import { uuid } from "expo-modules-core";
import { create } from "zustand";

import { uploadAttachment } from "@/services/api/attachments";
import { validatePickedFiles } from "@/utils/attachments";
import { hasDraftContent } from "@/utils/tickets";

export const NEW_TICKET_KEY = "new";

const EMPTY_DRAFT = {
  // Assigned by the first send, and reused by each retry of the same content.
  id: null,
  subject: null,
  body: "",
  // Each is a PickedFile with { key, progress, error, abortController }, and `id` once uploaded.
  attachments: [],
  refusalMessage: "",
  isSending: false,
  sendError: null,
};

/**
 * One account's drafts by draftKey, which is a ticket's ID or NEW_TICKET_KEY. It is not persisted,
 * because no part of a ticket may reach the phone's storage.
 */
export const useTicketDraftStore = create(() => ({}));

export const useTicketDraft = (draftKey) =>
  useTicketDraftStore((drafts) => drafts[draftKey] ?? EMPTY_DRAFT);

/** Returns the draft while it is being sent and otherwise null, so typing causes no render. */
export const useSendingDraft = (draftKey) =>
  useTicketDraftStore((drafts) => (drafts[draftKey]?.isSending ? drafts[draftKey] : null));

const getDraft = (draftKey) => useTicketDraftStore.getState()[draftKey] ?? EMPTY_DRAFT;

const listDrafts = () => Object.values(useTicketDraftStore.getState());

const updateDraft = (draftKey, changes) =>
  useTicketDraftStore.setState({ [draftKey]: { ...getDraft(draftKey), ...changes } });

/** Changes the content and drops the id, which the server refuses with other content. */
export const editDraft = (draftKey, changes) =>
  updateDraft(draftKey, { id: null, sendError: null, refusalMessage: "", ...changes });

export const discardDraft = (draftKey) => updateDraft(draftKey, EMPTY_DRAFT);

/** Calls sendMessage({ id, body, attachmentIds }), and discards the draft only if that resolves. */
export const submitDraft = async (draftKey, sendMessage) => {
  const draft = getDraft(draftKey);
  const id = draft.id ?? uuid.v4();
  const attachmentIds = draft.attachments.map((attachment) => attachment.id);
  updateDraft(draftKey, { id, isSending: true, sendError: null, refusalMessage: "" });
  try {
    const result = await sendMessage({ id, body: draft.body.trim(), attachmentIds });
    discardDraft(draftKey);
    return result;
  } catch (error) {
    // After a 401 the draft is next shown once signed in, when that error no longer applies.
    const sendError = error.code === "unauthorized" ? null : error;
    if (getDraft(draftKey).id === id) updateDraft(draftKey, { isSending: false, sendError });
    throw error;
  }
};

const updateAttachment = (draftKey, key, changes) =>
  updateDraft(draftKey, {
    attachments: getDraft(draftKey).attachments.map((attachment) =>
      attachment.key === key ? { ...attachment, ...changes } : attachment,
    ),
  });

export const startUpload = async (draftKey, { key, file }) => {
  const abortController = new AbortController();
  updateAttachment(draftKey, key, { abortController, progress: 0, error: null });
  try {
    const storedAttachment = await uploadAttachment(file, {
      signal: abortController.signal,
      onProgress: (progress) => updateAttachment(draftKey, key, { progress }),
    });
    updateAttachment(draftKey, key, storedAttachment);
  } catch (error) {
    updateAttachment(draftKey, key, { error });
  }
};

export const addAttachments = (draftKey, pickedFiles) => {
  const { attachments } = getDraft(draftKey);
  const { acceptedFiles, refusalMessage } = validatePickedFiles(pickedFiles, attachments.length);
  for (const pickedFile of acceptedFiles) {
    const attachment = { ...pickedFile, key: uuid.v4() };
    editDraft(draftKey, { attachments: [...getDraft(draftKey).attachments, attachment] });
    startUpload(draftKey, attachment);
  }
  updateDraft(draftKey, { refusalMessage });
};

export const removeAttachment = (draftKey, { key, abortController }) => {
  abortController.abort();
  editDraft(draftKey, {
    attachments: getDraft(draftKey).attachments.filter((attachment) => attachment.key !== key),
  });
};

export const clearTicketDrafts = () => {
  for (const attachment of listDrafts().flatMap((draft) => draft.attachments)) {
    attachment.abortController.abort();
  }
  useTicketDraftStore.setState({}, true);
};

export const countTicketDrafts = () => listDrafts().filter(hasDraftContent).length;
