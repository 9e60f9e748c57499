import { execFileSync } from "node:child_process";

test("the iOS build links the subscriber that keeps the observer's data out of backups", () => {
  const command = ["expo-modules-autolinking", "resolve", "--platform", "apple", "--json"];

  const { modules } = JSON.parse(execFileSync("npx", command, { encoding: "utf8" }));

  expect(modules.flatMap((module) => module.appDelegateSubscribers)).toContain(
    "BackupExclusionSubscriber",
  );
});
