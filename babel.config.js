module.exports = {
  // zustand/middleware reads import.meta, which Hermes lacks.
  presets: [["babel-preset-expo", { unstable_transformImportMeta: true }]],
};
