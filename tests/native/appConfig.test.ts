import { LANGUAGE_CODES } from "@/locales";

import createConfig from "../../app.config";

function getApiUrl(mode: string, apiUrl: string) {
  const environment = process.env;
  const savedValues = { ...environment };
  Object.assign(environment, { NODE_ENV: mode, EXPO_PUBLIC_API_URL: apiUrl });
  try {
    return createConfig().extra.apiUrl;
  } finally {
    Object.assign(environment, { EXPO_PUBLIC_API_URL: "" }, savedValues);
  }
}

test("a release build refuses a plain HTTP address", () => {
  expect(() => getApiUrl("production", "http://api.example.org")).toThrow("starts with https://");
});

test("a development build accepts a plain HTTP address", () => {
  expect(getApiUrl("development", "http://192.168.1.20:8080")).toBe("http://192.168.1.20:8080");
});

test("an address without a scheme is refused", () => {
  expect(() => getApiUrl("development", "localhost:8080")).toThrow("EXPO_PUBLIC_API_URL");
});

test("a trailing slash is dropped", () => {
  expect(getApiUrl("production", "https://api.example.org/")).toBe("https://api.example.org");
});

test("iOS has permission texts in every language of the app", () => {
  expect(Object.keys(createConfig().locales)).toEqual(LANGUAGE_CODES);
});
