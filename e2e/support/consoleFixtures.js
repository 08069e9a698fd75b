import { DESKTOP_VIEWPORT, signInToConsole } from "./console";
import { test as baseTest, expect } from "./fixtures";

export { expect };

export const test = baseTest.extend({
  /** A signed-in console in its own browser context. A script error or CSP violation fails the test. */
  consolePage: async ({ browser, server }, provide) => {
    const context = await browser.newContext({ viewport: DESKTOP_VIEWPORT });
    const page = await context.newPage();
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      if (message.text().includes("Content Security Policy")) errors.push(message.text());
    });
    await signInToConsole(page, server);
    await provide(page);
    await context.close();
    expect(errors).toEqual([]);
  },
});
