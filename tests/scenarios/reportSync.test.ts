import { listEntries } from "@/lib/reports/entries";
import { getOverview } from "@/lib/reports/overview";
import { createField, TURNOUT_FIELDS } from "@tests/support/formFixtures";
import {
  fillForm,
  getFirstEntry,
  listServerReports,
  listStates,
  openEditor,
  PHOTO_ROUTE,
  publishForm,
  sendReport,
  setNetworkMode,
  startWithForm,
} from "@tests/support/reports";
import { getInstantAt } from "@tests/support/scenario";

const LONGER_FIELDS = [...TURNOUT_FIELDS, createField("queue", "number")];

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
