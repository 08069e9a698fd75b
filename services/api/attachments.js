import { MINUTE_MS } from "@/utils/dates";

import { httpClient, requireField } from "./client";

// Three concurrent 10 MB uploads take about 8.5 minutes at 0.5 Mbit/s.
const UPLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

/**
 * @param {{ signal: AbortSignal, onProgress: (fraction: number) => void }} options
 * @returns {Promise<import("./client").Schemas["Attachment"]>}
 */
export const uploadAttachment = async (file, { signal, onProgress }) => {
  const form = new FormData();
  form.append("file", file);
  const attachment = await httpClient.postForm("/attachments", form, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return requireField(attachment, "id");
};

/** Resolves with a signed URL, which needs no headers and lasts 5 minutes. */
export const getAttachmentUrl = async (id) =>
  requireField(await httpClient.get(`/attachments/${id}/url`), "url").url;
