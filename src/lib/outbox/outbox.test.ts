import { ApiError, MissingFileError, NetworkError } from "@/lib/api/errors";
import { createPhoneWithoutServer } from "@tests/support/phoneWithoutServer";

import { createOutbox } from "./outbox";

const neverSettle = () => new Promise(() => {});
const createHandler = (kind, options = {}) => ({ kind, lane: "data", send: jest.fn(), ...options });
const listSentIds = ({ send }) => send.mock.calls.map(([, items]) => items.map(({ id }) => id));
const listStates = (outbox) => outbox.listStatuses().map(({ state }) => state);

async function launchOutbox(phone, handlers) {
  const { clock, openDatabase } = phone.launch();
  const database = await openDatabase("observer");
  const outbox = createOutbox({ database, clock, handlers, getContext() {}, onChange() {} });
  return { outbox, database };
}

async function createTestOutbox(...handlers) {
  const phone = await createPhoneWithoutServer();
  const { outbox, database } = await launchOutbox(phone, handlers);
  async function enqueue(handler, id, parentId = null) {
    outbox.enqueue(handler, { id, payload: {}, parentId });
    await phone.waitForIdle();
  }
  return { phone, outbox, database, enqueue };
}

describe("delivery", () => {
  test("an acknowledged item leaves the outbox", async () => {
    const report = createHandler("report");
    const { outbox, enqueue } = await createTestOutbox(report);

    await enqueue(report, "a");

    expect(outbox.listStatuses()).toEqual([]);
  });

  test("an item whose transaction rolls back is never sent", async () => {
    const report = createHandler("report");
    const { phone, outbox, database } = await createTestOutbox(report);

    expect(() =>
      database.transaction((transaction) => {
        outbox.enqueue(report, { id: "a", payload: {} });
        transaction.rollback();
      }),
    ).toThrow();
    await phone.waitForIdle();

    expect(report.send).not.toHaveBeenCalled();
  });

  test("an item that was being sent at a kill is queued after the restart", async () => {
    const report = createHandler("report", { send: neverSettle });
    const { phone, enqueue } = await createTestOutbox(report);
    await enqueue(report, "a");

    const { outbox } = await launchOutbox(phone, [report]);

    expect(listStates(outbox)).toEqual(["queued"]);
  });

  test("a paused outbox sends nothing", async () => {
    const report = createHandler("report");
    const { outbox, enqueue } = await createTestOutbox(report);
    outbox.pause();

    await enqueue(report, "a");

    expect(report.send).not.toHaveBeenCalled();
  });
});

describe("order", () => {
  test("a child waits until its parent is acknowledged", async () => {
    const report = createHandler("report");
    const photo = createHandler("photo", { lane: "media" });
    report.send.mockRejectedValueOnce(new NetworkError());
    const { phone, enqueue } = await createTestOutbox(report, photo);
    await enqueue(report, "a");
    await enqueue(photo, "b", "a");
    expect(photo.send).not.toHaveBeenCalled();

    await phone.advance(30_000);

    expect(listSentIds(photo)).toEqual([["b"]]);
  });

  test("a hung upload does not delay an urgent item", async () => {
    const clip = createHandler("clip", { lane: "media", send: neverSettle });
    const point = createHandler("point", { lane: "urgent" });
    const { enqueue } = await createTestOutbox(clip, point);
    await enqueue(clip, "a");

    await enqueue(point, "b");

    expect(listSentIds(point)).toEqual([["b"]]);
  });

  test("the lower priority number goes first", async () => {
    const send = jest.fn();
    const video = createHandler("video", { lane: "media", priority: 2, send });
    const audio = createHandler("audio", { lane: "media", priority: 0, send });
    const { outbox, enqueue } = await createTestOutbox(video, audio);

    outbox.enqueue(video, { id: "video", payload: {} });
    await enqueue(audio, "audio");

    expect(listSentIds({ send })).toEqual([["audio"], ["video"]]);
  });

  test("a batch holds at most batchSize items, all with one parent", async () => {
    const point = createHandler("point", { batchSize: 2 });
    const { outbox, enqueue } = await createTestOutbox(point);

    outbox.enqueue(point, { id: "a", payload: {}, parentId: "first" });
    outbox.enqueue(point, { id: "b", payload: {}, parentId: "second" });
    outbox.enqueue(point, { id: "c", payload: {}, parentId: "first" });
    await enqueue(point, "d", "first");

    expect(listSentIds(point)).toEqual([["a", "c"], ["b"], ["d"]]);
  });
});

describe("failures", () => {
  async function measureRetryTimesSec(lane, durationSec) {
    const times = [];
    const handler = createHandler("item", { lane });
    const { phone, enqueue } = await createTestOutbox(handler);
    handler.send.mockImplementation(async () => {
      times.push(phone.app.services.clock.getMonotonicTime() / 1000);
      throw new NetworkError();
    });
    await enqueue(handler, "a");
    await phone.advance(durationSec * 1000);
    return times;
  }

  test("retries follow after 30 s, 2 min, 5 min and then every 10 min", async () => {
    expect(await measureRetryTimesSec("data", 1700)).toEqual([0, 30, 150, 450, 1050, 1650]);
  });

  test("the urgent lane retries every 5 s", async () => {
    expect(await measureRetryTimesSec("urgent", 16)).toEqual([0, 5, 10, 15]);
  });

  test.each([
    [new ApiError(401, "unauthorized", ""), "queued"],
    [new ApiError(408, "timeout", ""), "queued"],
    [new ApiError(429, "too_many_attempts", ""), "queued"],
    [new ApiError(503, "unavailable", ""), "queued"],
    [new ApiError(409, "conflict", ""), "failed"],
    [new ApiError(422, "invalid_input", ""), "failed"],
    [new MissingFileError(), "failed"],
  ])("failure %# leaves the item in its expected state", async (error, expectedState) => {
    const report = createHandler("report", { send: jest.fn().mockRejectedValue(error) });
    const { outbox, enqueue } = await createTestOutbox(report);

    await enqueue(report, "a");

    expect(listStates(outbox)).toEqual([expectedState]);
  });

  test("an always-retried item stays queued after a refusal", async () => {
    const alarm = createHandler("alarm", { isAlwaysRetried: true });
    alarm.send.mockRejectedValue(new ApiError(422, "invalid_input", ""));
    const { outbox, enqueue } = await createTestOutbox(alarm);

    await enqueue(alarm, "a");

    expect(listStates(outbox)).toEqual(["queued"]);
  });

  test("a request that fails after a reconnect is repeated without backoff", async () => {
    let failRequest;
    const report = createHandler("report");
    report.send.mockReturnValueOnce(new Promise((_resolve, reject) => (failRequest = reject)));
    const { outbox, enqueue } = await createTestOutbox(report);
    await enqueue(report, "a");

    const retry = outbox.retryQueued();
    failRequest(new NetworkError());
    await retry;

    expect(outbox.listStatuses()).toEqual([]);
  });

  test("a retry is due after the phone's clock moves back", async () => {
    const report = createHandler("report");
    report.send.mockRejectedValueOnce(new NetworkError());
    const { phone, outbox, enqueue } = await createTestOutbox(report);
    await enqueue(report, "a");

    phone.set({ clockSkewMs: -2 * 60 * 60 * 1000 });
    await phone.advance(30_000);

    expect(outbox.listStatuses()).toEqual([]);
  });
});

describe("with storage full", () => {
  let consoleError;
  beforeEach(() => (consoleError = jest.spyOn(console, "error").mockImplementation(() => {})));
  afterEach(() => consoleError.mockRestore());

  /** Queues the reports "a" and "b" and a photo of "b", and fills the storage before any is sent. */
  async function startWithFullStorage(send = jest.fn()) {
    const report = createHandler("report", { send, onAcknowledged: jest.fn() });
    const photo = createHandler("photo", { lane: "media" });
    const { phone, outbox } = await createTestOutbox(report, photo);
    outbox.enqueue(report, { id: "a", payload: {} });
    outbox.enqueue(report, { id: "b", payload: {} });
    outbox.enqueue(photo, { id: "c", payload: {}, parentId: "b" });
    phone.set({ isStorageFull: true });
    await phone.waitForIdle();
    return { phone, outbox, report, photo };
  }

  const createSendThatFailsOnce = () => jest.fn().mockRejectedValueOnce(new NetworkError());

  test("each item is sent once", async () => {
    const { phone, report } = await startWithFullStorage();

    await phone.advance(120_000);

    expect(listSentIds(report)).toEqual([["a"], ["b"]]);
  });

  test("each refused acknowledgement is logged once", async () => {
    const { phone } = await startWithFullStorage();

    await phone.advance(120_000);

    expect(consoleError).toHaveBeenCalledTimes(3);
  });

  test("onAcknowledged waits for the commit", async () => {
    const { phone, report } = await startWithFullStorage();

    await phone.advance(120_000);

    expect(report.onAcknowledged).not.toHaveBeenCalled();
  });

  test("the acknowledgements are stored once there is free space", async () => {
    const { phone, outbox } = await startWithFullStorage();

    phone.set({ isStorageFull: false });
    await phone.advance(30_000);

    expect(outbox.listStatuses()).toEqual([]);
  });

  test("a child follows its acknowledged parent", async () => {
    const { photo } = await startWithFullStorage();

    expect(listSentIds(photo)).toEqual([["c"]]);
  });

  test("a child waits for a parent that failed", async () => {
    const { photo } = await startWithFullStorage(jest.fn().mockRejectedValue(new NetworkError()));

    expect(photo.send).not.toHaveBeenCalled();
  });

  test("a failed item does not block its lane", async () => {
    const { report } = await startWithFullStorage(createSendThatFailsOnce());

    expect(listSentIds(report)).toEqual([["a"], ["b"]]);
  });

  test("a failed item is retried after 30 s", async () => {
    const { phone, report } = await startWithFullStorage(createSendThatFailsOnce());

    await phone.advance(30_000);

    expect(listSentIds(report)).toEqual([["a"], ["b"], ["a"]]);
  });

  test("a request that fails after a reconnect is repeated at once", async () => {
    let rejectRequest;
    const send = jest
      .fn()
      .mockReturnValueOnce(new Promise((_, reject) => (rejectRequest = reject)));
    const { outbox, report } = await startWithFullStorage(send);

    const retry = outbox.retryQueued();
    rejectRequest(new NetworkError());
    await retry;

    expect(listSentIds(report)).toEqual([["a"], ["a"], ["b"]]);
  });

  test("retryQueued repeats a failed item at once", async () => {
    const { outbox, report } = await startWithFullStorage(createSendThatFailsOnce());

    await outbox.retryQueued();

    expect(listSentIds(report)).toEqual([["a"], ["b"], ["a"]]);
  });
});
