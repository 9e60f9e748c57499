import { getPackageStatus, scanPackage } from "@/lib/packages/receipts";
import { getSignOutBlockers } from "@/lib/sync/signOut";
import { getTimeAt, type Scenario, startScenario } from "@tests/support/scenario";

const NEW_PACKAGE_CODE = "REPLACEMENT-PACKAGE";

let scenario: Scenario;

const getStatus = () => getPackageStatus(scenario.observer);

async function scanCode(payload = scenario.account.packageCode) {
  const result = await scanPackage(scenario.observer, payload);
  await scenario.phone.waitForIdle();
  return result;
}

function replacePackageOnServer() {
  return scenario.server.query(`UPDATE observers SET package_code = '${NEW_PACKAGE_CODE}'`);
}

beforeEach(async () => {
  scenario = await startScenario({ time: "11:10" });
  await scenario.signIn();
});

test("a scan made offline reaches the server with the time of the scan", async () => {
  scenario.phone.set({ networkMode: "offline" });
  await scanCode();
  await scenario.advanceTo("11:12");

  scenario.phone.set({ networkMode: "online" });
  await scenario.phone.waitForIdle();

  const [row] = await scenario.server.query("SELECT scanned_at FROM package_receipts");
  expect(Date.parse(row.scanned_at)).toBe(getTimeAt("11:10"));
});

test("a pull keeps a receipt that is still in the outbox", async () => {
  scenario.phone.network.injectFault("POST /package-receipts", "loseRequest", Infinity);
  await scanCode();

  await scenario.observer.sync();

  expect(getStatus()).toMatchObject({ state: "confirmed", isDelivered: false });
});

test("a repeat scan keeps the first confirmation", async () => {
  await scanCode();
  await scenario.advanceTo("11:11");

  expect(await scanCode()).toBe("alreadyConfirmed");
  expect(getStatus().scannedAt).toBe(getTimeAt("11:10"));
});

test("two scans at once queue one receipt", async () => {
  scenario.phone.set({ networkMode: "offline" });

  await Promise.all([scanCode(), scanCode()]);

  expect(scenario.observer.outbox.listStatuses("package-receipt")).toHaveLength(1);
});

test("a reinstall restores the confirmation", async () => {
  await scanCode();
  scenario.phone.uninstall();
  await scenario.launch();

  await scenario.signIn();

  expect(getStatus()).toMatchObject({ state: "confirmed", scannedAt: getTimeAt("11:10") });
});

test("a scan that the server refuses is no longer shown as confirmed", async () => {
  await replacePackageOnServer();

  await scanCode();

  expect(getStatus().state).toBe("refused");
});

test("scanning the right package stops a refused scan from blocking sign-out", async () => {
  await replacePackageOnServer();
  await scanCode();
  await scenario.observer.sync();

  await scanCode(NEW_PACKAGE_CODE);

  expect(getSignOutBlockers(scenario.observer).isBlocked).toBe(false);
});
