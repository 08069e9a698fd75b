import { useMemo } from "react";

import { createSearchFunction } from "@/utils/search";

/**
 * Returns the items that match searchText, best first, or every item while it is blank.
 * `items` and `fields` (most important first) must keep their identity between renders.
 */
export const useSearchResults = (items, fields, searchText) => {
  const searchItems = useMemo(() => createSearchFunction(items ?? [], fields), [items, fields]);
  return searchText.trim() ? searchItems(searchText) : (items ?? []);
};
