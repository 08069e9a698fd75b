import { defineConfig } from "@playwright/test";
import { execSync } from "node:child_process";

const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  execSync("command -v chromium || command -v chromium-browser || command -v google-chrome")
    .toString()
    .trim();

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: "list",
  forbidOnly: true,
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      // A phone applies no same-origin policy, so the production server sends no CORS headers.
      args: ["--disable-web-security", "--disable-gpu"],
    },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "screenshots/**" },
    { name: "screenshots", testDir: "e2e/screenshots" },
    { name: "benchmark", testDir: "benchmarks", timeout: 600_000, workers: 1 },
  ],
});
