import * as SecureStore from "expo-secure-store";

import { secureStorage } from "./storage";

jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlock",
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test("a secure item stays readable while the phone is locked", async () => {
  await secureStorage.setItem("key", "value");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "value", {
    keychainAccessible: "afterFirstUnlock",
  });
});

test("a failed read rejects instead of reporting a missing item", async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error("Locked"));

  await expect(secureStorage.getItem("key")).rejects.toThrow("Locked");
});
