import { test as baseTest } from "../support/fixtures";

export { expect } from "../support/fixtures";

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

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
  capture: async ({ page }, provide) =>
    provide(async (name, viewports = VIEWPORTS) => {
      for (const viewport of viewports) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ["dark", "light"]) {
          await page.emulateMedia({ colorScheme });
          await waitForFrames(page);
          await page.screenshot({
            path: `screenshots/${name}.${colorScheme}.${viewport.width}.png`,
            animations: "disabled",
          });
        }
      }
    }),
});
