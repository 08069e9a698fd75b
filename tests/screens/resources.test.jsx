import { screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";

import { buildModule } from "@/tests/factories/content";
import { buildResource } from "@/tests/factories/studies";
import { enterText, pressButton, pressControl, selectOption } from "@/tests/support/actions";
import { api, renderApp, restartApp, setOnline } from "@/tests/support/app";

jest.mock("expo-web-browser");

const DATABASES = buildModule();

beforeEach(() => {
  api.state.modules = [DATABASES];
  api.state.resources = [
    buildResource({ title: "Résumé guide", type: "link", url: "https://careers.example/guide" }),
    buildResource({ title: "Summer exam paper", moduleId: DATABASES.id }),
    buildResource({ title: "Winter exam paper" }),
  ];
});

it.each([
  ["a title without its case or accents", "RESUME", /Résumé guide/],
  ["a module code", "cs104", /Summer exam paper/],
  ["a module title", "database", /Summer exam paper/],
])("searches by %s", async (_name, searchText, expectedText) => {
  await renderApp("/resources");

  await enterText("Search resources", searchText);

  expect(screen.getByRole("link")).toHaveTextContent(expectedText);
});

it("searches after an offline restart", async () => {
  await renderApp("/resources");
  await setOnline(false);
  await restartApp("/resources");

  await enterText("Search resources", "winter");

  expect(screen.getByRole("link")).toHaveTextContent(/Winter exam paper/);
});

it("filters by type", async () => {
  await renderApp("/resources");

  await pressControl("radio", "Links");

  expect(screen.getByRole("link")).toHaveTextContent(/Résumé guide/);
});

it("filters by module", async () => {
  await renderApp("/resources");

  await selectOption("Module", DATABASES.id);

  expect(screen.getByRole("link")).toHaveTextContent(/Summer exam paper/);
});

it("ignores a moduleId that is not listed", async () => {
  await renderApp("/resources?moduleId=unknown");

  expect(screen.getAllByRole("link")).toHaveLength(3);
});

it("offers to clear filters that together match nothing", async () => {
  await renderApp("/resources");
  await enterText("Search resources", "exam");
  await pressControl("radio", "Links");

  await pressButton("Clear filters");

  expect(screen.getAllByRole("link")).toHaveLength(3);
});

it("opens a resource in the in-app browser", async () => {
  await renderApp("/resources");

  await pressControl("link", /Résumé guide/);

  expect(openBrowserAsync).toHaveBeenCalledWith("https://careers.example/guide", expect.anything());
});

it("has an empty state", async () => {
  api.state.resources = [];

  await renderApp("/resources");

  expect(screen.getByText("No resources yet")).toBeOnTheScreen();
});
