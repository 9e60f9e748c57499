/* global jest */
import "@testing-library/react-native/dont-cleanup-after-each";
// Also mocks gesture-handler, reanimated and expo-linking, so it must load before the app.
import { getMockContext as mockRouteContext } from "expo-router/testing-library";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));

// Jest has no require.context; this reads the same routes from disk.
jest.mock("@/routeContext", () => ({
  routeContext: mockRouteContext("./app"),
}));
