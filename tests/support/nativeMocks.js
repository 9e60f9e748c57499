/* global jest */
import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Jest has no require.context; this reads the same routes from disk.
jest.mock("@/routeContext", () => ({
  routeContext: jest.requireActual("expo-router/testing-library").getMockContext("./app"),
}));
