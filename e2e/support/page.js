import { expect } from "@playwright/test";

export const pressButton = (page, name, options) =>
  page.getByRole("button", { name, ...options }).click();

export const openDrawerLink = async (page, name) => {
  await pressButton(page, "Open menu");
  await page.getByRole("link", { name }).click();
};

/** Ignores the copies of text on screens that are mounted but hidden. */
export const waitForText = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

/** Leaves the requests to url pending, and resolves with a function that fails them. */
export const suspendRequests = async (page, url) => {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(url, (route) => failure.then(() => route.abort()));
  return failRequests;
};
