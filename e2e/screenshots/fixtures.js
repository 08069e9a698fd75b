import { test as baseTest } from "../support/fixtures";

export { expect } from "../support/fixtures";

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

// The app bar's colour in the opposite theme, which is absent once the app has re-rendered.
const OUTDATED_APP_BAR_COLORS = { light: "rgb(22, 49, 77)", dark: "rgb(37, 85, 134)" };

const applyColorScheme = async (page, colorScheme) => {
  await page.emulateMedia({ colorScheme });
  const selector = `[style*="background-color: ${OUTDATED_APP_BAR_COLORS[colorScheme]}"]`;
  await page.locator(selector).first().waitFor({ state: "detached" });
};

// Chromium drops a MediaQueryList's change event if `matches` is read before the next frame, and
// react-native-web reads it on every render. Reading it from a second list preserves the event.
const preserveMediaChangeEvents = () => {
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (media) =>
    Object.defineProperty(matchMedia(media), "matches", { get: () => matchMedia(media).matches });
};

const waitForFrames = (page) =>
  page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 6; frameIndex += 1)
      await new Promise(requestAnimationFrame);
  });

export const LONG_TITLE =
  "Interdisciplinary postgraduate and undergraduate symposium on internationalisation, accessibility and sustainability in human–computer interaction, with Siân Llewellyn-Jones and Zoë Papadopoulou-Smith";

export const test = baseTest.extend({
  databaseContents: ["seeded", { option: true }],
  contextOptions: { reducedMotion: "reduce" },

  /** capture(name) writes screenshots/<name>.<light or dark>.<320 or 390>.png. */
  capture: async ({ page }, provide) => {
    await page.addInitScript(preserveMediaChangeEvents);
    await provide(async (name, viewports = VIEWPORTS) => {
      for (const viewport of viewports) {
        await page.setViewportSize(viewport);
        await waitForFrames(page);
        for (const colorScheme of ["dark", "light"]) {
          await applyColorScheme(page, colorScheme);
          await waitForFrames(page);
          await page.screenshot({
            path: `screenshots/${name}.${colorScheme}.${viewport.width}.png`,
            animations: "disabled",
          });
        }
      }
    });
  },
});
