const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/*.test.{ts,tsx}"];

/** Imports run one way: app, components, hooks and stores, lib. */
const IMPORT_ZONES = [
  { target: ["./app", "./src", "./index.ts"], from: ["./dev", "./tests"] },
  { target: "./src", from: "./app" },
  { target: ["./src/hooks", "./src/stores", "./src/lib"], from: "./src/components" },
  { target: "./src/lib", from: ["./src/hooks", "./src/stores"] },
  {
    target: ["./app/**", "./src/*", "./src/!(lib)/**", "./src/lib/!(device)/**"],
    from: "./src/lib/device/expo/**",
    message: "Only index.ts imports the Expo implementations; use the services that it hands in.",
  },
  {
    target: "./src/lib/!(sync)/**",
    from: "./src/lib/sync/**",
    message: "lib/sync imports the features, never the reverse.",
  },
  {
    target: "./src/lib/outbox/**",
    from: "./src/lib/!(outbox|api|clock|db|device)/**",
    message: "The outbox imports no feature; it receives their handlers.",
  },
];

const ZOD_4 = {
  regex: "^zod(/mini|/v4)?$",
  message: "Import zod/v3: Metro bundles every locale of zod 4, about 1 MB.",
};

module.exports = defineConfig([
  globalIgnores([
    "**/.expo",
    "android",
    "ios",
    "**/dist",
    "server",
    "src/lib/api/schema.d.ts",
    "src/lib/db/migrations",
  ]),
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: true },
      "import/internal-regex": "^@(dev|tests)?/",
    },
    rules: {
      eqeqeq: "error",
      "no-empty": "error",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["app/**/*.{ts,tsx}", "src/**/*.{ts,tsx}", "index.ts"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "no-restricted-imports": ["error", { patterns: [ZOD_4] }],
      "no-restricted-globals": ["error", "__DEV__"],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
    },
  },
  {
    files: ["src/lib/**/*.ts"],
    ignores: ["src/lib/device/**", ...TEST_FILES],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            ZOD_4,
            { regex: "^(react|expo|@expo|@react-native)", message: "lib holds plain TypeScript." },
          ],
        },
      ],
    },
  },
]);
