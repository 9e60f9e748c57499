import { createWakeApp } from "./wakeApp";

const hang = () => new Promise<void>(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("work waits until the app has started", async () => {
  const work = jest.fn();

  void createWakeApp(hang)("Task", work);
  await jest.advanceTimersByTimeAsync(1000);

  expect(work).not.toHaveBeenCalled();
});

test("a task whose work hangs ends after 12 seconds", async () => {
  const onEnd = jest.fn();
  void createWakeApp(async () => {})("Task", hang).then(onEnd);

  await jest.advanceTimersByTimeAsync(11_999);
  expect(onEnd).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onEnd).toHaveBeenCalled();
});

test("an overlapping task ends at the first task's deadline", async () => {
  const wakeApp = createWakeApp(async () => {});
  const onEnd = jest.fn();
  void wakeApp("First", hang);
  await jest.advanceTimersByTimeAsync(10_000);

  void wakeApp("Second", hang).then(onEnd);
  await jest.advanceTimersByTimeAsync(2000);

  expect(onEnd).toHaveBeenCalled();
});

test("a task after an ended one gets the whole time limit", async () => {
  const wakeApp = createWakeApp(async () => {});
  const onEnd = jest.fn();
  void wakeApp("First", hang);
  await jest.advanceTimersByTimeAsync(12_000);

  void wakeApp("Second", hang).then(onEnd);
  await jest.advanceTimersByTimeAsync(11_000);

  expect(onEnd).not.toHaveBeenCalled();
});

test("a failed start is logged, and the task ends", async () => {
  const logError = jest.spyOn(console, "error").mockImplementationOnce(() => {});
  const error = new Error("Database locked");

  await createWakeApp(() => Promise.reject(error))("Task", jest.fn());

  expect(logError).toHaveBeenCalledWith("Task failed", error);
});
