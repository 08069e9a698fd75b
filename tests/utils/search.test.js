import { createSearchFunction } from "@/utils/search";

const ITEMS = [
  { title: "Lab log", body: "Ask Siân about the database server. CS105" },
  { title: "Database design", body: "Normalisation. CS104" },
];

const searchTitles = (searchText) =>
  createSearchFunction(ITEMS, ["title", "body"])(searchText).map(({ title }) => title);

it.each([
  ["another case", "LAB", "Lab log"],
  ["a missing accent", "sian", "Lab log"],
  ["a prefix", "norm", "Database design"],
  ["a wrong letter", "normalization", "Database design"],
  ["a missing letter", "desgn", "Database design"],
  ["words in another order", "design data", "Database design"],
  ["the first letter of a further word", "design x", "Database design"],
  ["a module code", "cs104", "Database design"],
])("finds one item from %s", (_name, searchText, expectedTitle) => {
  expect(searchTitles(searchText)).toEqual([expectedTitle]);
});

it("ranks a match in the first field highest", () => {
  expect(searchTitles("database")).toEqual(["Database design", "Lab log"]);
});

it("finds nothing for punctuation alone", () => {
  expect(searchTitles(".*(")).toEqual([]);
});
