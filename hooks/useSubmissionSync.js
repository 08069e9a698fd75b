export const useSubmissionSync = () => {};
