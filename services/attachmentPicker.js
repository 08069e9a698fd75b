import { getDocumentAsync } from "expo-document-picker";
import { Directory, Paths } from "expo-file-system";

/** @returns {Promise<import("@/utils/attachments").PickedFile[]>} Empty if the student cancels. */
export const pickAttachments = async () => {
  // Android cannot upload directly from a document provider that streams its content.
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    filename: name,
    sizeBytes: size ?? null,
    // Android rejects a multipart file that has no type.
    file: { uri, name, type: mimeType ?? "application/octet-stream" },
  }));
};

export const deleteAttachmentCopies = () => {
  const directory = new Directory(Paths.cache, "DocumentPicker");
  if (directory.exists) directory.delete();
};
