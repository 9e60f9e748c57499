const { moduleNameMapper, transformIgnorePatterns } = require("jest-expo/jest-preset");

/** Plain Node: lib holds no React and no Expo, and runs far faster without their mocks. */
const nodeProject = {
  testEnvironment: "node",
  moduleNameMapper,
  transformIgnorePatterns,
  transform: { "\\.[jt]sx?$": "babel-jest" },
};

const realServer = {
  globalSetup: "<rootDir>/tests/support/globalSetup.js",
  globalTeardown: "<rootDir>/tests/support/globalTeardown.js",
};

function createNativeProject(displayName, platform, testMatch) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: "react-native-worklets/jest/resolver",
  };
}

function createAcceptanceProject(platform) {
  return {
    ...createNativeProject(platform, platform, [
      "<rootDir>/tests/acceptance/*.test.tsx",
      `<rootDir>/tests/acceptance/${platform}/*.test.tsx`,
    ]),
    ...realServer,
    testEnvironment: "<rootDir>/tests/support/nativeEnvironment.js",
    setupFilesAfterEnv: ["<rootDir>/tests/support/nativeMocks.js"],
  };
}

module.exports = {
  // The first render of a run compiles the whole app.
  testTimeout: 120_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: "1.5GB",
  projects: [
    {
      ...nodeProject,
      displayName: "unit",
      testMatch: ["<rootDir>/{src,dev}/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/src/lib/device/"],
    },
    {
      ...nodeProject,
      ...realServer,
      displayName: "scenarios",
      testMatch: ["<rootDir>/tests/scenarios/**/*.test.ts"],
    },
    createNativeProject("device", "android", [
      "<rootDir>/src/lib/device/**/*.test.{ts,tsx}",
      "<rootDir>/tests/native/**/*.test.ts",
    ]),
    createAcceptanceProject("android"),
    createAcceptanceProject("ios"),
  ],
};
