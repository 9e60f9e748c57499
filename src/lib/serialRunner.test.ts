import { createSerialRunner } from "./serialRunner";

function createBlockedTask() {
  const releases = [];
  const task = jest.fn(() => new Promise((resolve) => releases.push(resolve)));
  return { task, releaseRun: () => releases.shift()() };
}

const flushPromises = () => new Promise(setImmediate);

test("a call during a run starts no second run until the first ends", async () => {
  const { task } = createBlockedTask();
  const requestRun = createSerialRunner(task);
  void requestRun();
  await flushPromises();

  void requestRun();
  await flushPromises();

  expect(task).toHaveBeenCalledTimes(1);
});

test("calls during a run share one further run", async () => {
  const { task, releaseRun } = createBlockedTask();
  const requestRun = createSerialRunner(task);
  void requestRun();
  await flushPromises();

  const laterRuns = Promise.all([requestRun(), requestRun()]);
  releaseRun();
  await flushPromises();
  releaseRun();
  await laterRuns;

  expect(task).toHaveBeenCalledTimes(2);
});

test("a failed run does not prevent the next", async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error("disk full")).mockResolvedValue();
  const requestRun = createSerialRunner(task);
  await expect(requestRun()).rejects.toThrow("disk full");

  await expect(requestRun()).resolves.toBeUndefined();
});
