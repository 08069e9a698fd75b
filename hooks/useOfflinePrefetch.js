export const useOfflinePrefetch = () => {};
