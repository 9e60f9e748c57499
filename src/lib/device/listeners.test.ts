import { createBufferedListeners, createListeners } from "./listeners";

test("a listener that throws does not stop the next one", async () => {
  const listeners = createListeners<number>();
  const nextListener = jest.fn();
  listeners.subscribe(() => {
    throw new Error("Listener failed");
  });
  listeners.subscribe(nextListener);

  await expect(listeners.emit(1)).rejects.toThrow("Listener failed");

  expect(nextListener).toHaveBeenCalledWith(1);
});

test("a buffered value goes to the first subscriber only", () => {
  const listeners = createBufferedListeners<number>();
  const [first, second] = [jest.fn(), jest.fn()];
  listeners.emit(1);

  listeners.subscribe(first);
  listeners.subscribe(second);

  expect([first.mock.calls, second.mock.calls]).toEqual([[[1]], []]);
});
