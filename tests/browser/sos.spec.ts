import { getAudibleSec, listOpenAlarms, resolveAsTeam } from "@tests/support/securityTeam";

import { expect, t, test } from "./support/fixtures";
import { raiseAlarm } from "./support/sos";

test("an alarm survives a lock, and the team resolves it", async ({ page, phone, server }) => {
  await phone.signIn(await server.createObserver());
  await raiseAlarm(page);
  expect(await listOpenAlarms(server)).toHaveLength(1);

  await phone.set({ isLocked: true });
  await expect(page.getByText("Phone locked")).toBeVisible();
  await phone.set({ isLocked: false });
  await expect(page.getByText(t("sos.recording.soundAndVideo"))).toBeVisible();
  await resolveAsTeam(server);

  await expect(page.getByRole("button", { name: t("sos.resolved.title") }).last()).toBeVisible();
  await expect.poll(() => getAudibleSec(server)).toBeGreaterThan(3);
});
