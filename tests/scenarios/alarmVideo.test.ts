import { stopAlarm } from "@/lib/sos/alarm";
import { publishForm, sendReport } from "@tests/support/reports";
import { getEvidence } from "@tests/support/securityTeam";
import {
  listRequests,
  MINUTE_MS,
  SECOND_MS,
  startAlarm,
  startArming,
  startWithoutEvents,
} from "@tests/support/sos";

/** Mounts a camera view whenever the runtime requests one, as the screen does. */
async function startWithCameraView(openCamera = (phone) => phone.app.camera.open("video")) {
  const scenario = await startWithoutEvents();
  const { video } = scenario.observer.safety;
  let cleanUps = [];
  video.store.subscribe(({ viewKey }, previous) => {
    if (viewKey === previous.viewKey) return;
    for (const cleanUp of cleanUps.splice(0)) cleanUp();
    if (viewKey === null) return;
    const camera = openCamera(scenario.phone);
    cleanUps = [camera.close, video.registerView()];
    video.handleReady(camera);
  });
  return scenario;
}

async function listClipDurations({ server }) {
  return (await getEvidence(server)).videoClips.map(({ durationSec }) => durationSec);
}

test("the camera stays closed during the cancel bar", async () => {
  const scenario = await startWithCameraView();

  await startArming(scenario);

  expect(scenario.phone.app.camera.getPurpose()).toBeNull();
});

test("video records in 30-second clips, and Stop closes the last one", async () => {
  const scenario = await startWithCameraView();
  await startAlarm(scenario);
  await scenario.phone.advance(40 * SECOND_MS);

  stopAlarm(scenario.observer);
  await scenario.phone.waitForIdle();

  expect(await listClipDurations(scenario)).toEqual([30, 10]);
  expect(scenario.phone.app.camera.getPurpose()).toBeNull();
});

test("locking ends the clip, and unlocking starts the next", async () => {
  const scenario = await startWithCameraView();
  await startAlarm(scenario);
  await scenario.phone.advance(5 * SECOND_MS);

  scenario.phone.lock();
  await scenario.phone.advance(60 * SECOND_MS);
  expect(await listClipDurations(scenario)).toEqual([5]);
  scenario.phone.unlock();
  await scenario.phone.advance(30 * SECOND_MS);

  expect(await listClipDurations(scenario)).toEqual([5, 30]);
});

test("a camera that never finishes its clip is opened again", async () => {
  const record = jest.fn(() => new Promise(() => {}));
  const scenario = await startWithCameraView(() => ({ record, stop() {}, close() {} }));
  await startAlarm(scenario);

  await scenario.phone.advance(45 * SECOND_MS);

  expect(record).toHaveBeenCalledTimes(2);
  expect(scenario.takeLoggedErrors()).toEqual([expect.stringContaining("No response")]);
});

test("a camera that fails at once is tried again only every 5 s", async () => {
  const record = jest.fn(async () => null);
  const scenario = await startWithCameraView(() => ({ record, stop() {}, close() {} }));
  await startAlarm(scenario);

  await scenario.phone.advance(10 * SECOND_MS);

  expect(record).toHaveBeenCalledTimes(3);
  expect(scenario.takeLoggedErrors()).toHaveLength(3);
});

describe("uploads that have waited", () => {
  const UPLOAD_ROUTE = /(clips|photos)$/;

  function getUploadKind({ route, body }) {
    if (route.endsWith("photos")) return "photo";
    return Buffer.from(body).includes("Content-Type: audio/") ? "audio" : "video";
  }

  /** Queues a video clip, a report's photo and an audio clip, in that order. */
  async function queueUploads() {
    const scenario = await startWithCameraView();
    await publishForm(scenario);
    await scenario.observer.sync();
    const removeFault = scenario.phone.network.injectFault(UPLOAD_ROUTE, "loseRequest", Infinity);
    await startAlarm(scenario);
    await scenario.phone.advance(5 * SECOND_MS);
    scenario.observer.safety.video.claimCamera();
    await scenario.phone.waitForIdle();
    await sendReport(scenario, { photoCount: 1 });
    stopAlarm(scenario.observer);
    await scenario.phone.waitForIdle();
    removeFault();
    return scenario;
  }

  test("go in the order audio, photo, video", async () => {
    const scenario = await queueUploads();

    await scenario.observer.outbox.retryQueued();

    const kinds = listRequests(scenario, UPLOAD_ROUTE).slice(-3).map(getUploadKind);
    expect(kinds).toEqual(["audio", "photo", "video"]);
  });

  test("keep their video through a restart", async () => {
    const scenario = await queueUploads();

    await scenario.launch();

    expect(await listClipDurations(scenario)).toEqual([5]);
  });
});

describe("with 200 MB of free storage", () => {
  async function recordForFiveMinutes(networkMode) {
    const scenario = await startWithCameraView();
    scenario.phone.set({ freeBytes: 200 * 1024 * 1024 });
    await startAlarm(scenario);
    scenario.phone.set({ networkMode });
    await scenario.phone.advance(5 * MINUTE_MS);
    return scenario;
  }

  test("video goes on while its clips upload", async () => {
    const scenario = await recordForFiveMinutes("online");

    expect(await listClipDurations(scenario)).toHaveLength(10);
  });

  test("video stops after four unsent clips", async () => {
    const { observer } = await recordForFiveMinutes("offline");

    expect(observer.outbox.listStatuses("alarm-video")).toHaveLength(4);
  });

  test("the status says that video is out of space", async () => {
    const { observer } = await recordForFiveMinutes("offline");

    expect(observer.safety.video.store.getState().isOutOfSpace).toBe(true);
  });

  test("video starts again once the clips are sent", async () => {
    const { phone } = await recordForFiveMinutes("offline");

    phone.set({ networkMode: "online" });
    await phone.advance(SECOND_MS);

    expect(phone.app.camera.getPurpose()).toBe("video");
  });
});
