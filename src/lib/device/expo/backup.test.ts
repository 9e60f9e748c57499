import { Platform } from "react-native";

import { excludeDocumentsFromBackup } from "./backup";

const mockExclude = jest.fn();

jest.mock("react-native-blob-util", () => ({
  default: {
    fs: { dirs: { DocumentDir: "/Documents" } },
    ios: { excludeFromBackupKey: mockExclude },
  },
}));

beforeEach(() => mockExclude.mockClear());

test("iOS excludes the document directory", async () => {
  jest.replaceProperty(Platform, "OS", "ios");

  await excludeDocumentsFromBackup();

  expect(mockExclude).toHaveBeenCalledWith("/Documents");
});

test("Android does not call the library", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  await excludeDocumentsFromBackup();

  expect(mockExclude).not.toHaveBeenCalled();
});
