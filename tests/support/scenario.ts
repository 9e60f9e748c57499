import { setTimeout } from "node:timers/promises";
import { format } from "node:util";
import { WebSocket as NodeWebSocket } from "ws";

import type { Fetch } from "@/lib/device/network";
import type { DeviceServices } from "@/lib/device/services";
import { type AppRuntime, getAppRuntime } from "@/lib/sync/appRuntime";
import type { ObserverRuntime } from "@/lib/sync/observerRuntime";
import { createManualClock } from "@dev/fakes/manualClock";
import { createTestPhone, type TestPhone } from "@dev/fakes/testPhone";

import { resetTestServer, type TestObserver, type TestServer } from "./testServer";

const ELECTION_DATE = "2027-03-14";
const WAIT_TIMEOUT_MS = 10_000;

/** Returns a time of election day, such as "11:50" or "12:29:59", in the test server's zone. */
export function getTimeAt(clockTime: string): number {
  return Date.parse(`${ELECTION_DATE}T${clockTime}Z`);
}

export function getInstantAt(clockTime: string): string {
  return new Date(getTimeAt(clockTime)).toISOString();
}

export interface ScenarioOptions {
  /** The true time at the start. The default is "11:10". */
  time?: string;
  platform?: DeviceServices["platform"];
}

/** An empty real server, one account, and a fake phone. Both clocks move only with `advance`. */
export interface Scenario {
  server: TestServer;
  phone: TestPhone;
  account: TestObserver;
  /** The running app's runtime. */
  readonly runtime: AppRuntime;
  /** The open observer's runtime. Throws if there is none. */
  readonly observer: ObserverRuntime;
  getTime(): number;
  advanceTo(clockTime: string): Promise<void>;
  /** Kills the app if it runs, starts it without a screen, and waits until it is idle. */
  launch(options?: { isHeadless: boolean }): Promise<void>;
  /** Launches the app if it has not been launched, signs in, and waits for the first sync. */
  signIn(account?: TestObserver): Promise<void>;
  /** Returns the errors logged so far. A test fails if it leaves any untaken. */
  takeLoggedErrors(): string[];
}

/** Polls in real time, for what the server sends by itself, such as a WebSocket event. */
export async function waitUntil(isDone: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadline) throw new Error(`Not true within ${WAIT_TIMEOUT_MS} ms: ${isDone}`);
    await setTimeout(10);
  }
}

let phones: TestPhone[] = [];
let loggedErrors: string[] = [];

beforeEach(() => {
  jest
    .spyOn(console, "error")
    .mockImplementation((...parts) => loggedErrors.push(format(...parts)));
});

afterEach(async () => {
  for (const phone of phones) {
    phone.kill();
    await phone.waitForIdle();
  }
  const untakenErrors = loggedErrors;
  phones = [];
  loggedErrors = [];
  expect(untakenErrors).toEqual([]);
});

function getServerUrl(): string {
  return process.env.TEST_SERVER_URLS.split(" ")[Number(process.env.JEST_WORKER_ID) - 1];
}

export async function startScenario(options: ScenarioOptions = {}): Promise<Scenario> {
  const { time = "11:10", platform = "android" } = options;
  const clock = createManualClock(getTimeAt(time));
  const fetchAtTestTime: Fetch = (url, init) =>
    (globalThis.nodeFetch ?? fetch)(url, {
      ...init,
      headers: { ...init.headers, "X-Test-Time": String(clock.getTime()) },
    });
  const server = await resetTestServer(getServerUrl(), fetchAtTestTime);
  const phone = await createTestPhone({
    platform,
    clock,
    apiUrl: server.url,
    fetch: fetchAtTestTime,
    createWebSocket: (url) => new NodeWebSocket(url),
  });
  phones.push(phone);
  let isLaunched = false;

  const scenario: Scenario = {
    server,
    phone,
    account: await server.createObserver(),
    get runtime() {
      return getAppRuntime(phone.app.services);
    },
    get observer() {
      const { status, observer } = scenario.runtime.session.store.getState();
      if (!observer) throw new Error(`No observer is open; status=${status}`);
      return observer;
    },
    getTime: clock.getTime,
    advanceTo: (clockTime) => phone.advance(getTimeAt(clockTime) - clock.getTime()),
    async launch(launchOptions) {
      isLaunched = true;
      await getAppRuntime(phone.launch(launchOptions)).start();
      await phone.waitForIdle();
    },
    async signIn({ observerCode, password } = scenario.account) {
      if (!isLaunched) await scenario.launch();
      const failure = await scenario.runtime.session.signIn({ login: observerCode, password });
      if (failure) throw new Error(`Sign-in of observerCode=${observerCode} failed: ${failure}`);
      await phone.waitForIdle();
    },
    takeLoggedErrors: () => loggedErrors.splice(0),
  };
  return scenario;
}
