import { countCharacters, formatCount } from "./text";

const MIN_TEXT_LENGTH = 10;
const MAX_TEXT_LENGTH = 1000;

export const FEEDBACK_TOPICS = [
  "Teaching",
  "Assessment",
  "Timetable",
  "Labs and equipment",
  "Student support",
  "Clubs and events",
  "This app",
  "Other",
];

export const isFeedbackTooLong = (text) => countCharacters(text) > MAX_TEXT_LENGTH;

/** "8 / 1,000" */
export const formatFeedbackLength = (text) =>
  [countCharacters(text), MAX_TEXT_LENGTH]
    .map((count) => count.toLocaleString("en-GB"))
    .join(" / ");

const getTextError = (text) => {
  if (isFeedbackTooLong(text)) return `Keep it to ${formatCount(MAX_TEXT_LENGTH, "character")}`;
  if (countCharacters(text) < MIN_TEXT_LENGTH)
    return `Write at least ${MIN_TEXT_LENGTH} characters`;
  return null;
};

/** Returns the error message of each field, which is null for a valid one. */
export const validateFeedback = ({ topic, text }) => ({
  topic: topic ? null : "Choose a topic",
  text: getTextError(text),
});
