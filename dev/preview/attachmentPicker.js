import { getDocumentAsync } from "expo-document-picker";

/** A browser's FormData takes a File, where React Native's takes { uri, name, type }. */
export const pickPreviewAttachments = async () => {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).map(({ name, size, file }) => ({ filename: name, sizeBytes: size, file }));
};
