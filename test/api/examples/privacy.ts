export const privacyExamples = {
  exportMyData: () => ({}),
  previewAccountDeletion: () => ({}),
  deleteAccount: () => ({}),
};
