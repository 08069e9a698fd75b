/** Returns a Map from each key to its items, in the order of first appearance. */
export const groupItems = (items, getKey) => {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
};

/** Returns a copy of items, ordered by the ISO timestamp in fieldName, earliest first. */
export const sortByTime = (items, fieldName) =>
  [...items].sort((first, second) => Date.parse(first[fieldName]) - Date.parse(second[fieldName]));
