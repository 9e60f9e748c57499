import { createPhoneWithoutServer } from "@tests/support/phoneWithoutServer";

import { createServerClock } from "./serverClock";

const SERVER_TIME = Date.parse("2027-03-14T08:00Z");
const HOUR_MS = 60 * 60 * 1000;

async function launchClock(phone) {
  const { clock, openDatabase } = phone.launch();
  return createServerClock(clock, await openDatabase("observer"));
}

async function createTestClock() {
  const phone = await createPhoneWithoutServer();
  const serverClock = await launchClock(phone);
  serverClock.correctTime(SERVER_TIME, serverClock.getTime());
  return { phone, serverClock };
}

test("time runs on from the server's time", async () => {
  const { phone, serverClock } = await createTestClock();

  await phone.advance(5000);

  expect(serverClock.getTime()).toBe(SERVER_TIME + 5000);
});

test("the correction survives a restart", async () => {
  const { phone } = await createTestClock();

  const restartedClock = await launchClock(phone);

  expect(restartedClock.getTime()).toBe(SERVER_TIME);
});

test("setting the phone's clock back does not turn back the time", async () => {
  const { phone, serverClock } = await createTestClock();

  phone.set({ clockSkewMs: -2 * HOUR_MS });

  expect(serverClock.getTime()).toBe(SERVER_TIME);
});

test.each([
  ["slow", -HOUR_MS],
  ["fast", HOUR_MS],
])("a clock that is an hour %s takes the server's time", async (_name, errorMs) => {
  const { serverClock } = await createTestClock();

  serverClock.correctTime(SERVER_TIME - errorMs, SERVER_TIME);

  expect(serverClock.getTime()).toBe(SERVER_TIME - errorMs);
});
