import { isDeadlineUpcoming } from "./calendarItems";
import { groupItems, sortByTime } from "./collections";
import { DAY_MS } from "./dates";
import { formatCount } from "./text";

export const isSyncStale = (syncedAt, { now }) => now - Date.parse(syncedAt) > DAY_MS;

/** "74 (A)", or "74" without a letter */
export const formatGrade = ({ score, letter }) => (letter ? `${score} (${letter})` : `${score}`);

/** "20 credits", or "10 of 20 credits" for a pass that earned a different number */
export const formatProgressCredits = ({ status, credits, creditsEarned }) => {
  const moduleCredits = formatCount(credits, "credit");
  return status === "passed" && creditsEarned !== credits
    ? `${creditsEarned} of ${moduleCredits}`
    : moduleCredits;
};

/** Returns a year or term number as a word, for headings in the display font. */
export const spellNumber = (number) => ["one", "two", "three"][number - 1];

export const sumCredits = (modules) => modules.reduce((total, { credits }) => total + credits, 0);

/** Returns a Map from module ID to its upcoming deadlines, earliest first. */
export const groupDeadlinesByModule = (deadlines, clock) =>
  groupItems(
    sortByTime(deadlines, "dueAt").filter((deadline) => isDeadlineUpcoming(deadline, clock)),
    (deadline) => deadline.moduleId,
  );

export const selectModulesInProgress = (modules, progressItems) =>
  modules.filter(({ id }) =>
    progressItems.some(({ moduleId, status }) => moduleId === id && status === "in_progress"),
  );
