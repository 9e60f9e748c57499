import { sql } from "drizzle-orm";
import fc from "fast-check";

import { createReportEditor } from "@/lib/reports/editor";
import { raiseAlarm, stopAlarm } from "@/lib/sos/alarm";
import { NETWORK_MODES } from "@dev/fakes/state";
import { getInstantAt, startScenario } from "@tests/support/scenario";

const SEED = Number(process.env.MODEL_SEED ?? 20270314);
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 5);
const STEP_COUNT = 40;

const FORM = {
  formKey: "incident",
  title: "Incident",
  opensAt: getInstantAt("06:00"),
  closesAt: getInstantAt("23:00"),
  isRepeatable: true,
  fields: [
    { id: "count", label: "How many?", kind: "number", required: true },
    { id: "photos", label: "Photos", kind: "photo", required: false },
  ],
};

const UNAVAILABLE = { status: 503, body: '{"code": "unavailable", "detail": "Retry"}' };
const FAULTS = ["loseRequest", "loseResponse", "hangResponse", UNAVAILABLE];

/** Opens the camera whenever the alarm asks for its view, as the screen does. */
function mountVideoCamera({ phone, observer: { safety } }) {
  const openCamera = ({ viewKey }, previous) => {
    if (viewKey !== null && viewKey !== previous?.viewKey) {
      safety.video.handleReady(phone.app.camera.open("video"));
    }
  };
  safety.video.store.subscribe(openCamera);
  openCamera(safety.video.store.getState());
}

/** What the observer and the network can do. `model` holds the reports that the app accepted. */
const ACTIONS = {
  async fileReport({ phone, observer }, model, photoCount) {
    phone.returnToApp();
    const editor = createReportEditor(observer, model.formId, 1);
    const count = model.reports.length;
    editor.setAnswer("count", count);
    const releaseCamera = observer.safety.video.claimCamera();
    await phone.waitForIdle();
    for (let index = 0; index < photoCount; index += 1) {
      const camera = phone.app.camera.open("photo");
      await editor.addPhoto("photos", {
        uri: await camera.takePhoto(),
        takenAt: observer.serverClock.getTime(),
      });
      camera.close();
    }
    releaseCamera();
    expect(editor.submit()).toEqual({ status: "queued" });
    model.reports.push({ count, photo_count: photoCount });
  },
  toggleAlarm({ observer }) {
    if (observer.safety.isAlarmRunning()) stopAlarm(observer);
    else raiseAlarm(observer);
  },
  wait: ({ phone }, _model, durationSec) => phone.advance(durationSec * 1000),
  async restart(scenario) {
    await scenario.launch();
    mountVideoCamera(scenario);
  },
  setNetwork: ({ phone }, _model, networkMode) => phone.set({ networkMode }),
  injectFault({ phone }, model, fault) {
    model.faultRemovers.push(phone.network.injectFault(/^POST/, fault, 2));
  },
};

const createStep = (name, argument = fc.constant(null)) => fc.tuple(fc.constant(name), argument);
const stepArbitrary = fc.oneof(
  { weight: 3, arbitrary: createStep("fileReport", fc.integer({ min: 0, max: 2 })) },
  { weight: 2, arbitrary: createStep("toggleAlarm") },
  { weight: 4, arbitrary: createStep("wait", fc.constantFrom(1, 5, 20, 70)) },
  { weight: 2, arbitrary: createStep("restart") },
  { weight: 3, arbitrary: createStep("setNetwork", fc.constantFrom("online", ...NETWORK_MODES)) },
  { weight: 3, arbitrary: createStep("injectFault", fc.constantFrom(...FAULTS)) },
);

/** Copies each outbox item as it is stored, so the copy outlives kills and acknowledgements. */
function createOutboxLog({ database }) {
  database.run(sql`CREATE TABLE outbox_log (id TEXT, kind TEXT, payload TEXT)`);
  database.run(sql`CREATE TRIGGER copy_to_outbox_log AFTER INSERT ON outbox_items
    BEGIN INSERT INTO outbox_log VALUES (new.id, new.kind, new.payload); END`);
}

function listCapturedIds({ database }) {
  const rows = database.all(sql`SELECT id, kind, payload FROM outbox_log`);
  const listIds = (pattern) => rows.filter(({ kind }) => pattern.test(kind)).map(({ id }) => id);
  const pointIds = rows.map(({ payload }) => JSON.parse(payload).point?.id).filter(Boolean);
  return {
    reports: listIds(/^report$/).sort(),
    report_photos: listIds(/^report-photo$/).sort(),
    sos_alarms: listIds(/^alarm-start$/).sort(),
    evidence_clips: listIds(/^alarm-(audio|video)$/).sort(),
    location_points: pointIds.sort(),
  };
}

async function listStoredIds(server, table) {
  return (await server.query(`SELECT id FROM ${table}`)).map(({ id }) => id).sort();
}

/** Delivers every third write twice, as a proxy that retries does. */
function duplicateWrites({ network }) {
  let writeCount = 0;
  network.intercept(async ({ method }, forward) => {
    const isDuplicated = method === "POST" && (writeCount += 1) % 3 === 0;
    return isDuplicated ? (await Promise.all([forward(), forward()]))[0] : forward();
  });
}

async function drainOutbox(scenario, model) {
  // An alarm without signal opens the SMS composer, behind which Android fires no timers.
  scenario.phone.returnToApp();
  if (scenario.observer.safety.isAlarmRunning()) stopAlarm(scenario.observer);
  for (const removeFault of model.faultRemovers) removeFault();
  scenario.phone.set({ networkMode: "online" });
  await scenario.phone.advance(12 * 60 * 1000);
}

const runs = fc.sample(fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }), {
  seed: SEED,
  numRuns: RUN_COUNT,
});

test.each(runs.map((steps, index) => [index, steps]))(
  "run %i: every report, photo, alarm, point and clip arrives exactly once",
  async (index, steps) => {
    const scenario = await startScenario({ platform: index % 2 ? "ios" : "android" });
    const { server, phone } = scenario;
    const { data } = await server.coordinator.POST("/staff/forms", { body: [FORM] });
    const model = { formId: data.items[0].id, reports: [], faultRemovers: [] };
    await scenario.signIn();
    mountVideoCamera(scenario);
    createOutboxLog(scenario.observer);
    duplicateWrites(phone);

    for (const [name, argument] of steps) {
      await ACTIONS[name](scenario, model, argument);
      await phone.waitForIdle();
    }
    await drainOutbox(scenario, model);

    const capturedIds = listCapturedIds(scenario.observer);
    for (const [table, expectedIds] of Object.entries(capturedIds)) {
      expect({ [table]: await listStoredIds(server, table) }).toEqual({ [table]: expectedIds });
    }
    expect(
      await server.query(`SELECT (answers->>'count')::int AS count,
        (SELECT count(*) FROM report_photos WHERE report_id = reports.id) AS photo_count
        FROM reports ORDER BY 1`),
    ).toEqual(model.reports);
    expect(await server.listMedia()).toHaveLength(
      capturedIds.report_photos.length + capturedIds.evidence_clips.length,
    );
    expect(scenario.observer.outbox.listStatuses()).toEqual([]);
  },
);
