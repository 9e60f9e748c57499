import { abandonReport } from "@/lib/reports/delivery";
import { listEntries } from "@/lib/reports/entries";
import { getOverview } from "@/lib/reports/overview";
import { createField, TURNOUT_FIELDS } from "@tests/support/formFixtures";
import {
  createErrorResponse,
  fillForm,
  getFirstEntry,
  listPhotoFiles,
  listServerReports,
  listStates,
  openEditor,
  PHOTO_ROUTE,
  publishForm,
  sendReport,
  setNetworkMode,
  startWithForm,
} from "@tests/support/reports";
import { getInstantAt, getTimeAt } from "@tests/support/scenario";

const LONGER_FIELDS = [...TURNOUT_FIELDS, createField("queue", "number")];

const signOut = (scenario) => scenario.runtime.session.signOut();

function withdrawForm({ server }) {
  const params = { path: { formKey: "turnout" } };
  return server.coordinator.POST("/staff/forms/{formKey}/withdraw", { params });
}

async function reinstallApp(scenario) {
  scenario.phone.uninstall();
  await scenario.launch();
  await scenario.signIn();
}

describe("changes on the server", () => {
  test("R11: a queued report is accepted for its own version and station", async () => {
    const scenario = await startWithForm();
    const { account, server } = scenario;
    await setNetworkMode(scenario, "offline");
    await sendReport(scenario);
    await publishForm(scenario, { fields: LONGER_FIELDS });
    const { stationId: newStationId } = await server.createObserver();
    await server.query(`UPDATE observers SET station_id = '${newStationId}'`);

    await setNetworkMode(scenario, "online");

    const expected = { form_version: 1, station_id: account.stationId };
    expect(await listServerReports(scenario)).toMatchObject([expected]);
  });

  test("a draft keeps the version that it started with", async () => {
    const scenario = await startWithForm();
    fillForm(scenario);
    await publishForm(scenario, { fields: LONGER_FIELDS });
    await scenario.observer.sync();

    openEditor(scenario).submit();
    await scenario.phone.waitForIdle();

    expect(await listServerReports(scenario)).toMatchObject([{ form_version: 1 }]);
  });

  test("a later closing time reopens a draft", async () => {
    const scenario = await startWithForm({ time: "11:59" });
    fillForm(scenario);
    await scenario.advanceTo("12:01");

    await publishForm(scenario, { closesAt: getInstantAt("13:00") });
    await scenario.observer.sync();

    expect(listStates(scenario)).toEqual(["draft"]);
  });

  test("a withdrawn form leaves the list", async () => {
    const scenario = await startWithForm();

    await withdrawForm(scenario);
    await scenario.observer.sync();

    expect(listStates(scenario)).toEqual([]);
  });

  test("a withdrawn form's draft can still be sent", async () => {
    const scenario = await startWithForm();
    fillForm(scenario);
    await withdrawForm(scenario);
    await scenario.observer.sync();

    openEditor(scenario).submit();
    await scenario.phone.waitForIdle();

    expect(listStates(scenario)).toEqual(["sent"]);
  });
});

describe("starting again", () => {
  test("R12: after a reinstall the form shows as sent, with its answers", async () => {
    const scenario = await startWithForm();
    await sendReport(scenario, { photoCount: 1 });
    await publishForm(scenario, { fields: LONGER_FIELDS });

    await reinstallApp(scenario);

    expect(listStates(scenario)).toEqual(["sent"]);
    expect(getFirstEntry(scenario).report.answers).toMatchObject({ voted: 412, sealed: true });
  });

  test("a report whose photo was lost with the app does not show as plainly sent", async () => {
    const scenario = await startWithForm();
    scenario.phone.network.injectFault(PHOTO_ROUTE, "loseRequest", Infinity);
    await sendReport(scenario, { photoCount: 1 });

    await reinstallApp(scenario);

    expect(listStates(scenario)).toEqual(["photosMissing"]);
  });

  test("R16: the forms show at two offline starts", async () => {
    const scenario = await startWithForm();
    await setNetworkMode(scenario, "offline");

    await scenario.launch();
    const firstStates = listStates(scenario);
    await scenario.launch();

    expect([firstStates, listStates(scenario)]).toEqual([["open"], ["open"]]);
  });
});

describe("a draft whose form was sent from a borrowed phone", () => {
  async function getOverviewAt(clockTime) {
    const scenario = await startWithForm();
    fillForm(scenario, { voted: "412" });
    const { formId, formVersion, stationId } = getFirstEntry(scenario).report;
    const times = { startedAt: getInstantAt("11:10"), submittedAt: getInstantAt("11:10") };
    const values = { voted: 412, sealed: true };
    await scenario.observer.api.client.POST("/reports", {
      body: { id: crypto.randomUUID(), formId, formVersion, stationId, values, ...times },
    });
    await scenario.observer.sync();
    await scenario.advanceTo(clockTime);
    return getOverview(listEntries(scenario.observer), scenario.getTime());
  }

  test("is not the next report", async () => {
    expect((await getOverviewAt("11:11")).next).toBeNull();
  });

  test("does not make the form count as missed", async () => {
    expect(await getOverviewAt("12:00")).toMatchObject({ sentCount: 1, missedCount: 0 });
  });
});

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
