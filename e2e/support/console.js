import { expect } from "@playwright/test";

import { getOffsetTime, readSignInCode, STAFF_EMAIL } from "./api";

export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

export const pressButton = (scope, name) =>
  scope.getByRole("button", { name, exact: true }).click();

export const followLink = (scope, name) => scope.getByRole("link", { name, exact: true }).click();

/** Fills each labelled input: a select by its option's text, and a checkbox by a boolean. */
export const fillForm = async (page, valuesByLabel) => {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const input = page.getByLabel(label, { exact: true });
    if (typeof value === "boolean") await input.setChecked(value);
    else if (await input.evaluate((element) => element.matches("select")))
      await input.selectOption({ label: value });
    else await input.fill(value);
  }
};

export const signInToConsole = async (page, server, email = STAFF_EMAIL) => {
  await page.goto(`${server.url}/console`);
  await fillForm(page, { "College email": email });
  await pressButton(page, "Send code");
  await expect(page.getByLabel("Six-digit code")).toBeVisible();
  await fillForm(page, { "Six-digit code": readSignInCode(server, email) });
  await pressButton(page, "Sign in");
  await expect(page.getByRole("heading", { name: "Overview" })).toBeVisible();
};

export const openConsolePath = (page, path) =>
  page.goto(new URL(`/console/${path}`, page.url()).href);

/** Uploads lines as a CSV file, which leaves page on the preview. */
export const previewImport = async (page, kindLabel, lines) => {
  await openConsolePath(page, "imports/new");
  await fillForm(page, { "Kind of records": kindLabel });
  await page.getByLabel("File", { exact: true }).setInputFiles({
    name: "export.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(`${lines.join("\n")}\n`),
  });
  await pressButton(page, "Preview");
  await expect(page.getByRole("heading", { name: `${kindLabel} preview` })).toBeVisible();
};

export const importLines = async (page, kindLabel, lines) => {
  await previewImport(page, kindLabel, lines);
  await pressButton(page, "Confirm import");
  await expect(page.getByText("The file was imported.")).toBeVisible();
};

export const saveForm = async (page, valuesByLabel) => {
  await fillForm(page, valuesByLabel);
  await page.locator("button[form=record-form]").click();
  await expect(page.getByText("Saved.", { exact: true })).toBeVisible();
};

export const addRecord = async (page, section, valuesByLabel) => {
  await openConsolePath(page, `${section}/new`);
  await saveForm(page, valuesByLabel);
};

/** Returns the value of a datetime-local input for the current college time plus offset. */
export const getInputTime = (offset) =>
  new Date(getOffsetTime(offset))
    .toLocaleString("sv-SE", { timeZone: "Europe/London", dateStyle: "short", timeStyle: "short" })
    .replace(" ", "T");
