import { abandonReport } from "@/lib/reports/delivery";
import {
  createErrorResponse,
  fillForm,
  getFirstEntry,
  listPhotoFiles,
  listServerReports,
  listStates,
  PHOTO_ROUTE,
  sendReport,
  setNetworkMode,
  startWithForm,
} from "@tests/support/reports";
import { getTimeAt } from "@tests/support/scenario";

const signOut = (scenario) => scenario.runtime.session.signOut();

describe("a forced sign-out", () => {
  test("A1: two queued reports are sent after sign-in, with their first submittedAt", async () => {
    const scenario = await startWithForm({ form: { isRepeatable: true } });
    await setNetworkMode(scenario, "offline");
    await sendReport(scenario);
    await scenario.advanceTo("11:11");
    await sendReport(scenario);
    await scenario.server.query("DELETE FROM observer_sessions");
    await setNetworkMode(scenario, "online");
    expect(scenario.runtime.session.store.getState().status).toBe("expired");
    await scenario.advanceTo("11:20");

    await scenario.signIn();

    const times = (await listServerReports(scenario)).map((row) => Date.parse(row.submitted_at));
    expect(times).toEqual([getTimeAt("11:10"), getTimeAt("11:11")]);
  });

  async function replaceDisabledObserver() {
    const scenario = await startWithForm();
    await setNetworkMode(scenario, "offline");
    await sendReport(scenario, { photoCount: 1 });
    await scenario.server.query("UPDATE observers SET status = 'disabled'");
    await setNetworkMode(scenario, "online");
    await scenario.signIn(await scenario.server.createObserver());
    return scenario;
  }

  test("A2: the next observer neither sees nor sends a disabled observer's report", async () => {
    const scenario = await replaceDisabledObserver();

    expect(listStates(scenario)).toEqual(["open"]);
    expect(await listServerReports(scenario)).toEqual([]);
  });

  test("A2: the report is kept, and sent when its own observer returns", async () => {
    const scenario = await replaceDisabledObserver();
    await signOut(scenario);
    await scenario.server.query("UPDATE observers SET status = 'active'");

    await scenario.signIn();

    expect(listStates(scenario)).toEqual(["sent"]);
    expect(await listServerReports(scenario)).toMatchObject([{ observer_id: scenario.account.id }]);
  });
});

describe("signing out", () => {
  async function sendRefusedReport() {
    const scenario = await startWithForm();
    scenario.phone.network.injectFault("POST /reports", createErrorResponse(409, "conflict"));
    return { scenario, reportId: await sendReport(scenario, { photoCount: 1 }) };
  }

  test.each(["11:59", "12:29:59"])("is blocked at %s by a draft", async (clockTime) => {
    const scenario = await startWithForm({ time: "11:59" });
    fillForm(scenario);
    await scenario.advanceTo(clockTime);

    expect(await signOut(scenario)).toBe(false);
  });

  test("keeps an expired draft for its observer", async () => {
    const scenario = await startWithForm({ time: "11:59" });
    fillForm(scenario);
    await scenario.advanceTo("12:30");

    expect(await signOut(scenario)).toBe(true);
    await scenario.signIn();

    expect(getFirstEntry(scenario).report.answers.voted).toBe("412");
  });

  test("is blocked by a failed report", async () => {
    const { scenario } = await sendRefusedReport();

    expect(await signOut(scenario)).toBe(false);
  });

  test("keeps a report and its photo after Stop trying", async () => {
    const { scenario, reportId } = await sendRefusedReport();
    abandonReport(scenario.observer, reportId);

    expect(await signOut(scenario)).toBe(true);
    await scenario.signIn();

    expect(listStates(scenario)).toEqual(["stopped"]);
    expect(listPhotoFiles(scenario)).toHaveLength(1);
  });

  test("keeps the refused photo of a received report after Stop trying", async () => {
    const scenario = await startWithForm();
    scenario.phone.network.injectFault(PHOTO_ROUTE, createErrorResponse(409, "conflict"));
    abandonReport(scenario.observer, await sendReport(scenario, { photoCount: 1 }));

    expect(await signOut(scenario)).toBe(true);
    scenario.phone.network.injectFault("GET /forms", "loseRequest", Infinity);
    await scenario.signIn();

    expect(listStates(scenario)).toEqual(["stopped"]);
  });

  test("lets the next sign-in download the unchanged forms again", async () => {
    const scenario = await startWithForm();

    await signOut(scenario);
    await scenario.signIn();

    expect(listStates(scenario)).toEqual(["open"]);
  });

  test("deletes the forms and the delivered reports", async () => {
    const scenario = await startWithForm();
    await sendReport(scenario, { photoCount: 1 });

    await signOut(scenario);
    scenario.phone.network.injectFault("GET /forms", "loseRequest", Infinity);
    await scenario.signIn();

    expect(listStates(scenario)).toEqual([]);
  });
});
