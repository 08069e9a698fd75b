import { groupItems } from "./collections";
import { getErrorMessage } from "./errorMessages";

/**
 * `file` is the value to append to FormData. `sizeBytes` is null if the picker does not report it.
 * @typedef {{ filename: string, sizeBytes: number | null, file: object }} PickedFile
 */

export const MAX_ATTACHMENT_COUNT = 3;

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const MAX_FILE_BYTES = 10 * MEGABYTE;
const ALLOWED_EXTENSION =
  /\.(pdf|png|jpe?g|hei[cf]|txt|log|md|csv|docx?|xlsx?|pptx?|od[tsp]|zip)$/i;
const PERMANENT_ERROR_STATUSES = [413, 422];

/** "62 B", "212 KB", "1.5 MB" */
export const formatFileSize = (sizeBytes) => {
  if (sizeBytes < KILOBYTE) return `${sizeBytes} B`;
  if (sizeBytes < 1000 * KILOBYTE) return `${Math.round(sizeBytes / KILOBYTE)} KB`;
  return `${(sizeBytes / MEGABYTE).toFixed(1)} MB`;
};

const findRefusalCode = ({ filename, sizeBytes }) => {
  if (!ALLOWED_EXTENSION.test(filename.trim())) return "attachment_type_not_allowed";
  if (sizeBytes > MAX_FILE_BYTES) return "attachment_too_large";
  if (sizeBytes === 0) return "attachment_empty";
  return null;
};

/** Applies the server's limits before any upload, to a message that has attachedCount files. */
export const validatePickedFiles = (pickedFiles, attachedCount) => {
  const acceptedFiles = [];
  const refusals = [];
  for (const pickedFile of pickedFiles) {
    const code = findRefusalCode(pickedFile);
    if (code) refusals.push({ pickedFile, reason: getErrorMessage({ code }) });
    else if (attachedCount + acceptedFiles.length >= MAX_ATTACHMENT_COUNT)
      refusals.push({ pickedFile, reason: `You can attach up to ${MAX_ATTACHMENT_COUNT} files.` });
    else acceptedFiles.push(pickedFile);
  }
  return { acceptedFiles, refusalMessage: describeRefusals(refusals) };
};

/** One line for each distinct reason, so that a large selection cannot fill the screen. */
const describeRefusals = (refusals) =>
  [...groupItems(refusals, ({ reason }) => reason)]
    .map(([reason, group]) =>
      group.length === 1
        ? `${group[0].pickedFile.filename} wasn't attached. ${reason}`
        : `${group[0].pickedFile.filename} and ${group.length - 1} more weren't attached. ${reason}`,
    )
    .join("\n");

export const isUploadRetryable = (error) => !PERMANENT_ERROR_STATUSES.includes(error.status);

/** A draft is shown only once signed in again, when the wording of a 401 no longer applies. */
export const describeUploadError = (error) =>
  error.code === "unauthorized" ? "The upload was interrupted" : getErrorMessage(error);
