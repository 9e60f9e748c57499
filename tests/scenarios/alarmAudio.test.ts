import { stopAlarm } from "@/lib/sos/alarm";
import { SAMPLE_MP4 } from "@dev/fakes/media";
import { getTimeAt } from "@tests/support/scenario";
import { getAudibleSec, getEvidence } from "@tests/support/securityTeam";
import {
  listAudioFiles,
  MINUTE_MS,
  SECOND_MS,
  startAlarm,
  startArming,
  startWithoutEvents,
} from "@tests/support/sos";

const getAudioStatus = ({ observer }) => observer.safety.audio.store.getState().status;

describe.each(["android", "ios"] as const)("the team's call on %s", (platform) => {
  /** The call lasts from 11:10:10 to 11:10:35. */
  async function startWithCall(isLocked: boolean) {
    const scenario = await startWithoutEvents({ platform, time: "11:10" });
    await startAlarm(scenario);
    await scenario.advanceTo("11:10:10");
    scenario.phone.set({ isInCall: true, isLocked });
    await scenario.advanceTo("11:10:35");
    // iOS refuses a replacement recorder during the call.
    for (const error of scenario.takeLoggedErrors()) expect(error).toContain("A call has");
    return scenario;
  }

  test("S4: points continue during the call", async () => {
    const scenario = await startWithCall(true);

    const { points } = await getEvidence(scenario.server);
    expect(Date.parse(points.at(-1).capturedAt)).toBeGreaterThanOrEqual(getTimeAt("11:10:30"));
  });

  test.each([true, false])("S4: the status is interrupted, with isLocked=%s", async (isLocked) => {
    expect(getAudioStatus(await startWithCall(isLocked))).toBe("interrupted");
  });

  test.each([true, false])(
    "S4: recording resumes afterwards, with isLocked=%s",
    async (isLocked) => {
      const scenario = await startWithCall(isLocked);

      scenario.phone.set({ isInCall: false });
      await scenario.advanceTo("11:10:55");
      stopAlarm(scenario.observer);
      await scenario.phone.waitForIdle();

      expect(await getAudibleSec(scenario.server)).toBeGreaterThan(28);
    },
  );

  test("S4: recording resumes on a phone that was locked 25 s into the call", async () => {
    const scenario = await startWithCall(false);
    scenario.phone.lock();

    scenario.phone.set({ isInCall: false });
    await scenario.phone.advance(5 * SECOND_MS);

    expect(getAudioStatus(scenario)).toBe("recording");
  });
});

test("a recorder that does not resume after a call is replaced in the foreground", async () => {
  const scenario = await startWithoutEvents({ platform: "ios" });
  const { audioRecorder } = scenario.observer.services;
  const { prepare } = audioRecorder;
  jest
    .spyOn(audioRecorder, "prepare")
    .mockImplementationOnce(async () => ({ ...(await prepare()), resume() {} }));
  await startAlarm(scenario);
  scenario.phone.set({ isInCall: true });
  scenario.phone.set({ isInCall: false });

  await scenario.phone.advance(16 * SECOND_MS);

  expect(getAudioStatus(scenario)).toBe("recording");
});

test("a chunk that follows an interruption has the time at which recording resumed", async () => {
  const scenario = await startWithoutEvents({ platform: "ios", time: "11:10" });
  await startAlarm(scenario);
  scenario.phone.set({ isInCall: true, isLocked: true });
  await scenario.advanceTo("11:10:40");
  scenario.phone.set({ isInCall: false });
  await scenario.advanceTo("11:11:00");

  stopAlarm(scenario.observer);
  await scenario.phone.waitForIdle();

  const { audioClips } = await getEvidence(scenario.server);
  const startTimes = audioClips.map(({ startedAt }) => Date.parse(startedAt));
  expect(startTimes).toEqual([getTimeAt("11:10:00"), getTimeAt("11:10:41")]);
});

test("a recording that Android's notification stopped restarts only in the foreground", async () => {
  const scenario = await startWithoutEvents();
  await startAlarm(scenario);
  scenario.phone.lock();

  scenario.phone.app.audio.finish();
  await scenario.phone.advance(MINUTE_MS);
  expect(scenario.phone.app.audio.getStatus()).toBe("finished");
  scenario.phone.unlock();
  await scenario.phone.waitForIdle();

  expect(scenario.phone.app.audio.getStatus()).toBe("recording");
});

test("an alarm that resumes without a screen uploads its audio and starts no recorder", async () => {
  const scenario = await startWithoutEvents();
  await startAlarm(scenario);
  await scenario.phone.advance(27 * SECOND_MS);

  await scenario.launch({ isHeadless: true });

  expect(await getAudibleSec(scenario.server)).toBeCloseTo(30, 0);
  expect(scenario.phone.app.audio.getStatus()).toBe("finished");
});

test.each([
  ["microphone", "noPermission"],
  ["notifications", "foregroundOnly"],
])("without the %s permission the status is %s", async (permission, expectedStatus) => {
  const scenario = await startWithoutEvents();
  scenario.phone.setPermissions({ [permission]: "blocked" });
  await scenario.launch();

  await startAlarm(scenario);

  expect(getAudioStatus(scenario)).toBe(expectedStatus);
});

test("the recorder waits until a video player has released the audio session", async () => {
  const scenario = await startWithoutEvents({ platform: "ios" });
  const releaseSession = scenario.observer.safety.audio.claimAudioSession();
  await startArming(scenario);
  expect(scenario.phone.app.audio.getStatus()).toBe("finished");

  releaseSession();
  await scenario.phone.waitForIdle();

  expect(scenario.phone.app.audio.getStatus()).toBe("recording");
});

test("a recording that is not ADTS uploads whole", async () => {
  const scenario = await startWithoutEvents();
  await startAlarm(scenario);
  scenario.phone.kill();
  const bytes = Buffer.concat([SAMPLE_MP4, Buffer.alloc(20_000)]);
  scenario.phone.disk.files.set(listAudioFiles(scenario)[0], bytes);

  await scenario.launch();

  const { audioClips } = await getEvidence(scenario.server);
  expect(audioClips.map(({ sizeBytes }) => sizeBytes)).toEqual([bytes.length]);
});

test("a clip whose upload failed keeps its file, and arrives at the retry", async () => {
  const scenario = await startWithoutEvents();
  scenario.phone.network.injectFault(/clips$/, "loseRequest");
  await startAlarm(scenario);
  stopAlarm(scenario.observer);

  await scenario.phone.advance(30 * SECOND_MS);

  expect(await getAudibleSec(scenario.server)).toBeCloseTo(3, 0);
});

describe("the next start", () => {
  test("deletes the file of a clip that was acknowledged just before a kill", async () => {
    const scenario = await startWithoutEvents();
    await startAlarm(scenario);
    const { files } = scenario.observer.services;
    const { deleteFile } = files;
    jest.spyOn(files, "deleteFile").mockImplementation((path) => {
      if (path.includes("/evidence/")) scenario.phone.kill();
      deleteFile(path);
    });
    stopAlarm(scenario.observer);
    await scenario.phone.waitForIdle();
    expect(listAudioFiles(scenario)).toHaveLength(1);

    await scenario.launch();

    expect(listAudioFiles(scenario)).toEqual([]);
  });

  test("keeps the file of a clip that is still queued", async () => {
    const scenario = await startWithoutEvents();
    await startAlarm(scenario);
    scenario.phone.set({ networkMode: "offline" });
    stopAlarm(scenario.observer);
    await scenario.phone.waitForIdle();

    await scenario.launch();

    expect(listAudioFiles(scenario)).toHaveLength(1);
  });
});
