import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from "@/constants/limits";

import { getEpochDay } from "./dates";
import { countCharacters, formatCount } from "./text";

const findTextError = (text, maxLength, emptyMessage) => {
  const length = countCharacters(text);
  if (length === 0) return emptyMessage;
  if (length > maxLength) return `Shorten this by ${formatCount(length - maxLength, "character")}`;
  return null;
};

export const findSubjectError = (subject) =>
  findTextError(subject, MAX_TITLE_LENGTH, "Add a subject");

export const findBodyError = (body) => findTextError(body, MAX_BODY_LENGTH, "Write a message");

export const findAttachmentsError = (attachments) => {
  if (attachments.some(({ error }) => error)) return "Retry or remove the file that didn't upload";
  if (attachments.some(({ id }) => !id)) return "Wait for your files to upload, then send";
  return null;
};

export const hasDraftContent = ({ subject, body, attachments }) =>
  Boolean(subject?.trim() || body.trim()) || attachments.length > 0;

/** Returns the messages for an inverted list: newest first, led by sendingDraft unless it is null. */
export const buildThreadRows = (messages, sendingDraft, clock) => {
  // The socket can deliver the stored message before the response to its request arrives.
  const isPending = sendingDraft && !messages.some(({ id }) => id === sendingDraft.id);
  const rows = isPending
    ? [...messages, { ...sendingDraft, author: "student", sentAt: clock.now }]
    : messages;
  const days = rows.map(({ sentAt }) => getEpochDay(sentAt, clock));
  return rows
    .map((row, index) => ({ ...row, isFirstOfDay: days[index] !== days[index - 1] }))
    .reverse();
};
