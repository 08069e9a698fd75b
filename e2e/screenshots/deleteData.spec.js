import { expect, test } from "./fixtures";
import { STUDENT_EMAIL } from "../support/api";

for (const [name, email] of Object.entries({ student: STUDENT_EMAIL, guest: undefined })) {
  test(`Delete my data for a ${name}`, async ({ page, context, openApp, capture }) => {
    await openApp("/settings", { email });
    await page.getByRole("button", { name: "Delete my data" }).click();
    const dialog = page.getByRole("dialog");
    await expect(dialog).toBeVisible();
    await capture(`delete-data-${name}`);

    await context.setOffline(true);
    await dialog.getByRole("button", { name: "Delete my data" }).click();
    await expect(dialog.getByRole("alert")).toBeVisible();
    await capture(`delete-data-${name}-failed`);
  });
}
