const createProject = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  testMatch,
  setupFiles: ["<rootDir>/tests/support/nativeModules.js"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/timeout.js"],
  modulePathIgnorePatterns: ["<rootDir>/server/.venv"],
  moduleNameMapper: {
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
});

process.env.TZ = "Europe/London";

// Screen tests (.jsx) run under both platform presets; unit tests (.js) run once.
module.exports = {
  projects: [
    createProject("ios", ["<rootDir>/tests/**/*.test.{js,jsx}"]),
    createProject("android", ["<rootDir>/tests/**/*.test.jsx"]),
  ],
};
