import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

const DECODER_PATH = "node_modules/zxing-wasm/dist/reader/zxing_reader.wasm";

/** Fixtures for test.extend that feed Chromium's fake camera from a file. */
export const cameraFixtures = {
  videoPath: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), "homerow-camera-"));
      await provide(path.join(directory, "video.mjpeg"));
      await rm(directory, { recursive: true });
    },
    { scope: "worker" },
  ],

  launchOptions: [
    ({ launchOptions, videoPath }, provide) =>
      provide({
        ...launchOptions,
        args: [
          ...launchOptions.args,
          "--use-fake-device-for-media-stream",
          `--use-file-for-fake-video-capture=${videoPath}`,
        ],
      }),
    { scope: "worker" },
  ],

  /** setCameraImage(svg) grants camera permission, and shows svg to the next camera that starts. */
  setCameraImage: async ({ browser, context, videoPath }, provide) => {
    // In a browser, expo-camera downloads its decoder from a CDN.
    await context.route("**/zxing_reader.wasm", (route) => route.fulfill({ path: DECODER_PATH }));
    await provide(async (svg) => {
      const page = await browser.newPage({ viewport: { width: 640, height: 480 } });
      await page.setContent(
        `<body style="background: #28333f"><div style="width: 250px; margin: 115px auto">${svg}</div>`,
      );
      // One JPEG is a valid single-frame MJPEG file.
      await page.screenshot({ path: videoPath, type: "jpeg" });
      await page.close();
      await context.grantPermissions(["camera"]);
    });
  },
};
