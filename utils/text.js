/** "1 vote", "1,200 votes" */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count.toLocaleString("en-GB")} ${count === 1 ? singular : plural}`;

/** Joins the parts that are present: "CS104 · 16:00" */
export const joinDetails = (...parts) => parts.filter(Boolean).join(" · ");

/** Returns the start of text on one line, so that a row never lays out or speaks a whole body. */
export const createExcerpt = (text) => text.slice(0, 200).replace(/\s+/g, " ");

export const getHostname = (url) => url.match(/\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]*)/)[1];

/** Counts as the server does: Unicode code points, after trimming. */
export const countCharacters = (text) => [...text.trim()].length;

export const getInitials = (name) => {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial);
  return (initials.length > 1 ? initials[0] + initials.at(-1) : initials[0]).toUpperCase();
};
