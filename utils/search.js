import MiniSearch from "minisearch";

/** The searched fields of each list, most important first. */
export const SEARCH_FIELDS = {
  announcements: ["title", "body"],
  clubs: ["name", "description"],
  deadlines: ["title", "moduleCode", "moduleTitle", "details"],
  events: ["title", "venue", "description"],
  faqs: ["question", "answer"],
  modules: ["title", "code", "description"],
  resources: ["title", "moduleCode", "moduleTitle"],
  staff: ["name", "role", "officeHours"],
};

const FIRST_FIELD_BOOST = 3;
// The first letter of a further word matches nearly every item, which is slow and narrows nothing.
const TRAILING_INITIAL = /\s[a-z]$/i;

const normalizeTerm = (term) =>
  term
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

// One edit turns a short word into another word, and CS104 into CS105, so neither is fuzzy.
const getMaxEditDistance = (term) => (term.length < 4 || /\d/.test(term) ? false : 1);

const buildIndex = (items, fields) => {
  const index = new MiniSearch({
    fields,
    processTerm: normalizeTerm,
    searchOptions: {
      prefix: true,
      fuzzy: getMaxEditDistance,
      combineWith: "AND",
      boost: { [fields[0]]: FIRST_FIELD_BOOST },
    },
  });
  index.addAll(items.map((item, itemIndex) => ({ ...item, id: itemIndex })));
  return index;
};

/** Returns a function from search text to the matching items. Its first call builds the index. */
export const createSearchFunction = (items, fields) => {
  let index;
  return (searchText) => {
    index ??= buildIndex(items, fields);
    return index.search(searchText.replace(TRAILING_INITIAL, "")).map(({ id }) => items[id]);
  };
};
