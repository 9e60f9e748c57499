import { clockOffsets } from "@/lib/db/schema/core";

import { createManualClock } from "./fakes/manualClock";
import { measureAudio } from "./fakes/media";
import { createTestPhone } from "./fakes/testPhone";

const API_URL = "http://127.0.0.1";
const UPDATES = {
  purpose: "sos",
  intervalMs: 15_000,
  notification: { title: "SOS", body: "" },
} as const;

async function launchPhone(platform: "android" | "ios" = "android") {
  const serverFetch = jest.fn(async () => new Response("{}"));
  const phone = await createTestPhone({
    platform,
    clock: createManualClock(0),
    apiUrl: API_URL,
    fetch: serverFetch,
    createWebSocket: jest.fn(),
  });
  return { phone, services: phone.launch(), serverFetch };
}

describe("timers", () => {
  test("an Android interval stops while locked, and fires once on unlock", async () => {
    const { phone, services } = await launchPhone();
    const callback = jest.fn();
    services.clock.setInterval(callback, 1000);

    phone.lock();
    await phone.advance(10_000);
    phone.unlock();
    await phone.waitForIdle();

    expect(callback).toHaveBeenCalledTimes(1);
  });

  test("an iOS interval runs while locked if location updates run", async () => {
    const { phone, services } = await launchPhone("ios");
    const callback = jest.fn();
    await services.location.startUpdates(UPDATES);
    services.clock.setInterval(callback, 1000);

    phone.lock();
    await phone.advance(10_000);

    expect(callback).toHaveBeenCalledTimes(10);
  });
});

describe("kill", () => {
  test("keeps earlier database writes and drops later ones", async () => {
    const { phone, services } = await launchPhone();
    const database = await services.openDatabase("observer");
    database.insert(clockOffsets).values({ id: 1, offsetMs: 0 }).run();

    phone.kill();
    database.insert(clockOffsets).values({ id: 2, offsetMs: 0 }).run();

    const reopened = await phone.launch().openDatabase("observer");
    expect(reopened.select().from(clockOffsets).all()).toEqual([{ id: 1, offsetMs: 0 }]);
  });

  test("leaves a request in progress unsettled", async () => {
    const { phone, services } = await launchPhone();
    const onSettled = jest.fn();
    services.fetch(API_URL, {}).then(onSettled, onSettled);

    phone.kill();
    await phone.waitForIdle();

    expect(onSettled).not.toHaveBeenCalled();
  });
});

test("a database write throws while storage is full", async () => {
  const { phone, services } = await launchPhone();
  const database = await services.openDatabase("observer");

  phone.set({ isStorageFull: true });

  expect(() => database.insert(clockOffsets).values({ id: 1, offsetMs: 0 }).run()).toThrow();
});

test("a lost response still reaches the server", async () => {
  const { phone, services, serverFetch } = await launchPhone();
  phone.network.injectFault("POST /reports", "loseResponse");

  await expect(services.fetch(`${API_URL}/reports`, { method: "POST" })).rejects.toThrow();

  expect(serverFetch).toHaveBeenCalledTimes(1);
});

test("location updates started in the background are degraded", async () => {
  const { phone, services } = await launchPhone();

  phone.lock();

  expect(await services.location.startUpdates(UPDATES)).toBe("degraded");
});

test("a recording started in the background holds only silence", async () => {
  const { phone, services } = await launchPhone();
  const recording = await services.audioRecorder.prepare();

  phone.lock();
  recording.start();
  await phone.advance(60_000);
  await recording.stop();

  expect(measureAudio(phone.disk.files.get(recording.path)!)).toEqual({
    audibleSec: 0,
    silentSec: expect.closeTo(60, 1),
  });
});

test("the SMS composer sends an Android app to the background", async () => {
  const { services } = await launchPhone();

  void services.telephony.composeSms("+12025550100", "SOS");

  expect(services.lifecycle.isForeground()).toBe(false);
});
