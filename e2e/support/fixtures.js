import { test as baseTest, expect } from "@playwright/test";
import { setTimeout } from "node:timers/promises";

import { signInThroughApi, STAFF_EMAIL } from "./api";
import { startApiServer, startPreviewServer } from "./servers";

export { expect };

const PUBLIC_RESPONSE_TTL_MS = 1000;

const createServerFixture = (startServer) => [
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async ({}, provide) => {
    const server = await startServer();
    await provide(server);
    await server.stop();
  },
  { scope: "worker", timeout: 120_000 },
];

export const test = baseTest.extend({
  workerServer: createServerFixture(startApiServer),
  previewServer: createServerFixture(startPreviewServer),

  /** "empty" (one staff account) or "seeded". */
  databaseContents: ["empty", { option: true }],

  /** The API server, with its database reset for this test. */
  server: async ({ workerServer, databaseContents }, provide) => {
    // The worker may still hold public responses with the previous test's rows.
    await Promise.all([
      workerServer.resetDatabase(databaseContents),
      setTimeout(PUBLIC_RESPONSE_TTL_MS),
    ]);
    workerServer.mail.length = 0;
    await provide(workerServer);
  },

  /** An API client signed in as staff. */
  staff: async ({ server }, provide) => provide(await signInThroughApi(server, STAFF_EMAIL)),

  /**
   * openApp(path, { email, ...devOptions }) opens the preview, signed in if email is given, and
   * resolves with that account's API client. An uncaught error in the app fails the test.
   */
  openApp: async ({ page, server, previewServer }, provide) => {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error.message));
    await provide(async (path = "/", { email, ...devOptions } = {}) => {
      const student = email && (await signInThroughApi(server, email));
      if (student) {
        const session = JSON.stringify({
          version: 1,
          state: { token: student.token, userId: student.user.id },
        });
        await page.goto(`${previewServer.url}/metadata.json`);
        await page.evaluate((value) => localStorage.setItem("homerow.session", value), session);
      }
      await page.addInitScript((options) => (globalThis.homerowDevOptions = options), {
        apiUrl: server.url,
        ...devOptions,
      });
      await page.goto(previewServer.url + path);
      return student;
    });
    expect(pageErrors).toEqual([]);
  },
});
