module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === "production" && !apiUrl?.startsWith("https://")) {
    throw new Error(`A release build requires an https EXPO_PUBLIC_API_URL, received ${apiUrl}`);
  }
  return { ...config, extra: { ...config.extra, apiUrl: apiUrl?.replace(/\/$/, "") } };
};
