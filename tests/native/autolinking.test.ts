import { execFileSync } from "node:child_process";

test.each([
  ["ios", true],
  ["android", false],
])("the %s build links the backup library: %s", (platform, isLinked) => {
  const command = ["expo-modules-autolinking", "react-native-config", "-p", platform, "--json"];

  const { dependencies } = JSON.parse(execFileSync("npx", command, { encoding: "utf8" }));

  expect("react-native-blob-util" in dependencies).toBe(isLinked);
});
