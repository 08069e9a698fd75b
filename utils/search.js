import MiniSearch from "minisearch";

const normalizeTerm = (term) =>
  term
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

/** Indexes the named text fields of items, and returns a function from search text to matching items. */
export const createSearchFunction = (items, fields) => {
  const index = new MiniSearch({
    fields,
    processTerm: normalizeTerm,
    searchOptions: {
      prefix: true,
      fuzzy: (term) => (term.length > 3 ? 1 : false),
      combineWith: "AND",
    },
  });
  index.addAll(items);
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return (searchText) => index.search(searchText).map(({ id }) => itemsById.get(id));
};
