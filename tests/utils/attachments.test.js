import { buildPickedFile } from "@/tests/factories/tickets";
import { formatFileSize, validatePickedFiles } from "@/utils/attachments";

const MAX_FILE_BYTES = 10 * 1024 * 1024;

it.each([
  { filename: "IMG_0042.HEIC" },
  { filename: "成績.pdf" },
  { sizeBytes: MAX_FILE_BYTES },
  { sizeBytes: null },
])("accepts %j", (overrides) => {
  const files = [buildPickedFile(overrides)];

  expect(validatePickedFiles(files, 0)).toEqual({ acceptedFiles: files, refusalMessage: "" });
});

it.each([
  [{ filename: "report.pdf.exe" }, "Attach a PDF"],
  [{ filename: "pdf" }, "Attach a PDF"],
  [{ sizeBytes: MAX_FILE_BYTES + 1 }, "over 10 MB"],
  [{ sizeBytes: 0 }, "empty"],
])("refuses %j", (overrides, expectedReason) => {
  expect(validatePickedFiles([buildPickedFile(overrides)], 0)).toEqual({
    acceptedFiles: [],
    refusalMessage: expect.stringContaining(expectedReason),
  });
});

it("accepts files up to the limit and reports the rest in one line", () => {
  const files = ["a.png", "b.png", "c.png"].map((filename) => buildPickedFile({ filename }));

  expect(validatePickedFiles(files, 2)).toEqual({
    acceptedFiles: [files[0]],
    refusalMessage: "b.png and 1 more weren't attached. You can attach up to 3 files.",
  });
});

it.each([
  [62, "62 B"],
  [217_088, "212 KB"],
  [1_048_000, "1.0 MB"],
])("formats %i bytes as %s", (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
