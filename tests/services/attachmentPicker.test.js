import { getDocumentAsync } from "expo-document-picker";

import { pickAttachments } from "@/services/attachmentPicker";

jest.mock("expo-document-picker");

const ASSET = { uri: "content://documents/1", name: "成績.pdf" };

it("describes a file as React Native's FormData expects", async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ ...ASSET, mimeType: "application/pdf", size: 5 }],
  });

  expect(await pickAttachments()).toEqual([
    { filename: "成績.pdf", sizeBytes: 5, file: { ...ASSET, type: "application/pdf" } },
  ]);
});

it("accepts an asset without mimeType or size", async () => {
  getDocumentAsync.mockResolvedValue({ assets: [ASSET] });

  expect(await pickAttachments()).toMatchObject([
    { sizeBytes: null, file: { type: "application/octet-stream" } },
  ]);
});

it("returns no files when the picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickAttachments()).toEqual([]);
});
