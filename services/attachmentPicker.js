export const pickAttachments = async () => [];
