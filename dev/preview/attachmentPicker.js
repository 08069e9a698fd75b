export const pickPreviewAttachments = async () => [];
