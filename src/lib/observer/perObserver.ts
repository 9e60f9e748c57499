import type { Changes } from "./changes";
import type { ObserverContext } from "./context";

/** Returns a getter that creates one in-memory value for each open observer, on first use. */
export function definePerObserver<Value>(
  create: (context: ObserverContext) => Value,
): (context: ObserverContext) => Value {
  // Copies of a context share `changes`, and opening an observer again creates a new one.
  const values = new WeakMap<Changes, Value>();
  return function getValue(context) {
    const value = values.get(context.changes) ?? create(context);
    values.set(context.changes, value);
    return value;
  };
}
