export const useTaskSync = () => {};
