import { expect, test } from "./fixtures";
import { suspendRequests } from "../support/page";

const TAB_LABELS_BY_SCREEN = {
  voice: { polls: "Polls", outcomes: "You said, we did" },
  connect: { clubs: "Clubs", staff: "Staff", help: "Help", contact: "Contact" },
};

for (const [screenName, tabLabels] of Object.entries(TAB_LABELS_BY_SCREEN)) {
  const captureTabs = async ({ page, capture }, stateName, expectedLocator) => {
    for (const [tabName, label] of Object.entries(tabLabels)) {
      await page.getByRole("tab", { name: label }).click();
      await expect(page.getByRole("tab", { name: label, selected: true })).toBeVisible();
      await expect(expectedLocator.filter({ visible: true })).toBeVisible();
      await capture(`${screenName}-${tabName}-${stateName}`);
    }
  };

  test(`${screenName}: loaded and cached`, async ({ page, context, openApp, capture }) => {
    await openApp(`/${screenName}`);
    await captureTabs({ page, capture }, "loaded", page.getByText(/^Last updated/));
    await context.setOffline(true);
    await captureTabs({ page, capture }, "cached", page.getByText(/You're offline/));
  });

  test(`${screenName}: loading, failed and empty`, async ({ page, server, openApp, capture }) => {
    await server.resetDatabase("empty");
    const failRequests = await suspendRequests(page, `${server.url}/**`);
    await openApp(`/${screenName}`);
    await captureTabs({ page, capture }, "loading", page.getByRole("progressbar"));
    failRequests();
    await captureTabs({ page, capture }, "failed", page.getByRole("button", { name: "Try again" }));
    await page.unrouteAll();
    await page.reload();
    await captureTabs({ page, capture }, "empty", page.getByText(/^Last updated/));
  });
}
