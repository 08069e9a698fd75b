import { getDocumentAsync } from "expo-document-picker";

/** @returns {Promise<import("@/utils/attachments").PickedFile[]>} Empty if the student cancels. */
export const pickAttachments = async () => {
  // A copy in the cache directory would outlive a sign-out, and delay the refusal of a large file.
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    filename: name,
    sizeBytes: size ?? null,
    // Android rejects a multipart file that has no type.
    file: { uri, name, type: mimeType ?? "application/octet-stream" },
  }));
};
