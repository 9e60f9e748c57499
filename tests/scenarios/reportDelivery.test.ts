import { createHash } from "node:crypto";

import { retryReport } from "@/lib/reports/delivery";
import { getSignOutBlockers } from "@/lib/sync/signOut";
import {
  addPhotos,
  createErrorResponse,
  fillForm,
  getFirstEntry,
  listPhotoFiles,
  listServerReports,
  listStates,
  PHOTO_ROUTE,
  publishForm,
  sendReport,
  setNetworkMode,
  startWithForm,
} from "@tests/support/reports";
import { getTimeAt } from "@tests/support/scenario";
import { listRequests } from "@tests/support/sos";

const REPORT_ROUTE = "POST /reports";

const listReportRequests = (scenario) => listRequests(scenario, /^POST \/reports$/);

describe("lost requests and kills", () => {
  test("R2: after a lost response, overlapping retries get the first serverAck", async () => {
    const scenario = await startWithForm();
    scenario.phone.network.injectFault(REPORT_ROUTE, "loseResponse");
    await sendReport(scenario);
    const [firstRequest] = listReportRequests(scenario);

    const [duplicateResponse] = await Promise.all([
      scenario.phone.network.send(firstRequest),
      scenario.observer.outbox.retryQueued(),
    ]);

    const rows = await listServerReports(scenario);
    expect(rows).toHaveLength(1);
    expect(JSON.parse(duplicateResponse.body).serverAck).toBe(rows[0].server_ack);
    expect(getFirstEntry(scenario).report.serverAck).toBe(rows[0].server_ack);
  });

  test("R3: a report queued just before a kill is sent at the next start", async () => {
    const scenario = await startWithForm();
    fillForm(scenario).submit();

    await scenario.launch();

    expect(listStates(scenario)).toEqual(["sent"]);
    expect(await listServerReports(scenario)).toHaveLength(1);
  });

  test.each(["hangRequest", "hangResponse"])(
    "R3: a report killed during %s is sent once at the next start",
    async (fault) => {
      const scenario = await startWithForm();
      scenario.phone.network.injectFault(REPORT_ROUTE, fault);
      await sendReport(scenario);
      expect(listStates(scenario)).toEqual(["sending"]);

      await scenario.launch();

      expect(listStates(scenario)).toEqual(["sent"]);
      expect(await listServerReports(scenario)).toHaveLength(1);
    },
  );
});

describe("a connection that is lost at photo 2 of 3", () => {
  const hashBytes = (bytes) => createHash("sha256").update(bytes).digest("hex");

  async function interruptSecondUpload() {
    const scenario = await startWithForm();
    const editor = fillForm(scenario);
    await addPhotos(scenario, editor, 3);
    const hashes = [...scenario.phone.disk.files.values()].map(hashBytes);
    let uploadCount = 0;
    scenario.phone.network.intercept((request, forward) => {
      if (PHOTO_ROUTE.test(request.route) && ++uploadCount === 2) {
        scenario.phone.set({ networkMode: "offline" });
      }
      return forward();
    });
    editor.submit();
    await scenario.phone.waitForIdle();
    return { scenario, hashes };
  }

  test("R4: the report has 1 of 3 photos sent", async () => {
    const { scenario } = await interruptSecondUpload();

    const expected = { state: "photosPending", sentPhotoCount: 1, photoCount: 3 };
    expect(getFirstEntry(scenario).delivery).toMatchObject(expected);
  });

  test("R4: sign-out is blocked", async () => {
    const { scenario } = await interruptSecondUpload();

    expect(getSignOutBlockers(scenario.observer).isBlocked).toBe(true);
  });

  test("R4: in the end the server holds three whole files and no other", async () => {
    const { scenario, hashes } = await interruptSecondUpload();

    await setNetworkMode(scenario, "online");

    const files = await scenario.server.listMedia();
    expect(files.map(({ sha256 }) => sha256).sort()).toEqual(hashes.sort());
  });

  test("only the acknowledged photo's file is deleted", async () => {
    const { scenario } = await interruptSecondUpload();

    expect(listPhotoFiles(scenario)).toHaveLength(2);
  });
});

describe("waiting for a network", () => {
  test("R5: a report sent offline at 11:50 goes at once at 19:00, and is not late", async () => {
    const scenario = await startWithForm({ time: "11:50" });
    await setNetworkMode(scenario, "offline");
    await sendReport(scenario);
    scenario.phone.lock();
    await scenario.advanceTo("19:00");

    await setNetworkMode(scenario, "online");

    expect(listStates(scenario)).toEqual(["sent"]);
    expect(getFirstEntry(scenario).report.receivedAt).toBe(getTimeAt("19:00"));
  });

  test("returning to the foreground retries at once", async () => {
    const scenario = await startWithForm();
    scenario.phone.network.injectFault(REPORT_ROUTE, "loseRequest");
    await sendReport(scenario);
    scenario.phone.lock();

    scenario.phone.unlock();
    await scenario.phone.waitForIdle();

    expect(listStates(scenario)).toEqual(["sent"]);
  });

  test("a report goes within 30 s of a captive portal's end, whatever its backoff", async () => {
    const scenario = await startWithForm();
    scenario.phone.set({ networkMode: "captivePortal" });
    await sendReport(scenario);
    await scenario.advanceTo("11:20");

    scenario.phone.set({ networkMode: "online" });
    await scenario.phone.advance(30_000);

    expect(listStates(scenario)).toEqual(["sent"]);
  });

  test.each([200, 401])("R7: an HTML page with status %d changes nothing", async (status) => {
    const scenario = await startWithForm();
    await publishForm(scenario, { formKey: "count", title: "Vote count" });
    await scenario.observer.sync();
    scenario.phone.network.injectFault(/./, { status, body: "<h1>Guest Wi-Fi</h1>" }, Infinity);

    await sendReport(scenario, { photoCount: 1 });
    await scenario.observer.sync();

    expect(listStates(scenario)).toEqual(["queued", "open"]);
    expect(listPhotoFiles(scenario)).toHaveLength(1);
    expect(scenario.runtime.session.store.getState().status).toBe("signedIn");
  });

  test("R10: retries go on after the phone's clock moves back 2 hours", async () => {
    const scenario = await startWithForm();
    scenario.phone.network.injectFault(REPORT_ROUTE, createErrorResponse(503, "unavailable"));
    await sendReport(scenario);

    scenario.phone.set({ clockSkewMs: -2 * 3_600_000 });
    await scenario.phone.advance(30_000);

    expect(listStates(scenario)).toEqual(["sent"]);
  });
});

describe("four 503s, then a 422", () => {
  async function sendUntilRefused() {
    const scenario = await startWithForm();
    const { network } = scenario.phone;
    network.injectFault(REPORT_ROUTE, createErrorResponse(422, "invalid_values"));
    network.injectFault(REPORT_ROUTE, createErrorResponse(503, "unavailable"), 4);
    const reportId = await sendReport(scenario);
    await scenario.advanceTo("11:45");
    return { scenario, reportId };
  }

  test("R8: the retries come after 30, 120, 300 and 600 seconds", async () => {
    const { scenario } = await sendUntilRefused();

    const times = listReportRequests(scenario).map(({ time }) => time);
    const delaysSec = times.slice(1).map((time, index) => (time - times[index]) / 1000);
    expect(delaysSec).toEqual([30, 120, 300, 600]);
  });

  test("R8: the report is failed, with its reason", async () => {
    const { scenario } = await sendUntilRefused();

    const expected = { state: "failed", errorCode: "invalid_values" };
    expect(getFirstEntry(scenario).delivery).toMatchObject(expected);
  });

  test("R8: another report is sent all the same", async () => {
    const { scenario } = await sendUntilRefused();
    await publishForm(scenario, { formKey: "count", title: "Vote count" });
    await scenario.observer.sync();

    await sendReport(scenario, { title: "Vote count" });

    expect(listStates(scenario)).toEqual(["failed", "sent"]);
  });

  test("Retry delivers the report", async () => {
    const { scenario, reportId } = await sendUntilRefused();

    retryReport(scenario.observer, reportId);
    await scenario.phone.waitForIdle();

    expect(listStates(scenario)).toEqual(["sent"]);
  });
});

test("a photo whose file is gone fails, and the other photo is sent", async () => {
  const scenario = await startWithForm();
  await setNetworkMode(scenario, "offline");
  await sendReport(scenario, { photoCount: 2 });
  scenario.phone.disk.files.delete(listPhotoFiles(scenario)[0]);

  await setNetworkMode(scenario, "online");

  const expected = { state: "failed", errorCode: "file_missing", sentPhotoCount: 1 };
  expect(getFirstEntry(scenario).delivery).toMatchObject(expected);
});
