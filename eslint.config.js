const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// A layer may import only from the layers after it.
const LAYERS = [
  ["./tests", "./e2e", "./benchmarks"],
  ["./dev"],
  ["./index.js", "./phoneServices.js", "./AppRoot.jsx"],
  ["./app"],
  ["./components", "./hooks"],
  ["./stores"],
  ["./services"],
  ["./utils"],
  ["./constants", "./config"],
];
const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));
const designSystemZones = [
  { target: "./components/ui", from: "./components", except: ["./ui"] },
  { target: "./components/ui", from: ["./stores", "./services"] },
];

const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "PluralRules" },
  { object: "crypto", property: "randomUUID" },
  { object: "crypto", property: "getRandomValues" },
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }));

module.exports = defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    "server/.venv",
    "services/api/schema.d.ts",
    "test-results",
  ]),
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: { project: "jsconfig.json" } },
      "import/internal-regex": "^@/",
      "import/ignore": ["node_modules"],
    },
    rules: {
      "import/named": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: [...layerZones, ...designSystemZones] }],
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc", caseInsensitive: true },
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
        },
      ],
      "no-empty": "error",
      "no-restricted-imports": [
        "error",
        { name: "lucide-react-native", message: "Import lucide-react-native/icons/<name>." },
      ],
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
      "react/no-unescaped-entities": "off",
    },
  },
  { files: ["tests/**", "benchmarks/**"], languageOptions: { globals: globals.jest } },
  {
    files: ["tests/**", "benchmarks/**", "e2e/**", "**/*.config.js"],
    languageOptions: { globals: globals.node },
  },
]);
