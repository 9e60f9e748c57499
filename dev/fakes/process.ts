import type { StoreApi } from "zustand/vanilla";

import type { DeviceClock } from "@/lib/device/clock";
import type { DeviceServices } from "@/lib/device/services";

import type { PhoneState } from "./state";

export interface Hardware {
  platform: DeviceServices["platform"];
  /** The true time. Its timers always fire. */
  clock: DeviceClock;
  state: StoreApi<PhoneState>;
  /** Marks real input or output, which a test waits for before it moves the clock. */
  trackIo<Result>(operation: Promise<Result>): Promise<Result>;
}

/** One run of the app, from launch to kill. */
export interface FakeProcess extends Hardware {
  isAlive(): boolean;
  /** Returns a function that unsubscribes. */
  onKill(listener: () => void): () => void;
  /** A native call: after the kill it does not start, and one in progress never settles. */
  call<Result>(operation: () => Result | Promise<Result>): Promise<Result>;
  /** Calls `listener` when the selected value changes, until unsubscribed or killed. */
  watch<Value>(select: (state: PhoneState) => Value, listener: (value: Value) => void): () => void;
  getDeviceTime(): number;
  kill(): void;
}

export function waitForever(): Promise<never> {
  return new Promise(() => {});
}

export function createFakeProcess(hardware: Hardware): FakeProcess {
  const killListeners = new Set<() => void>();
  let isAlive = true;

  function onKill(listener: () => void): () => void {
    killListeners.add(listener);
    return () => killListeners.delete(listener);
  }

  /** A native timer, such as the recorder's, fires in the background and ends with the process. */
  function createNativeTimer(kind: "setTimeout" | "setInterval"): DeviceClock["setTimeout"] {
    return (callback, delayMs) => {
      if (!isAlive) return () => {};
      const cancel = hardware.clock[kind](callback, delayMs);
      const unsubscribe = onKill(cancel);
      return () => {
        cancel();
        unsubscribe();
      };
    };
  }

  return {
    ...hardware,
    clock: {
      ...hardware.clock,
      setTimeout: createNativeTimer("setTimeout"),
      setInterval: createNativeTimer("setInterval"),
    },
    isAlive: () => isAlive,
    onKill,
    async call(operation) {
      if (!isAlive) return waitForever();
      try {
        return await operation();
      } finally {
        if (!isAlive) await waitForever();
      }
    },
    watch(select, listener) {
      let lastValue = select(hardware.state.getState());
      return hardware.state.subscribe(() => {
        const value = select(hardware.state.getState());
        if (!isAlive || Object.is(value, lastValue)) return;
        lastValue = value;
        listener(value);
      });
    },
    getDeviceTime: () => hardware.clock.getTime() + hardware.state.getState().clockSkewMs,
    kill() {
      for (const listener of [...killListeners]) listener();
      isAlive = false;
    },
  };
}
