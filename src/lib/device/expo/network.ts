import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

import { runDetached } from "@/lib/log";

import { createListeners } from "../listeners";
import type { Network } from "../network";
import { lifecycle } from "./lifecycle";

/** NetInfo's own `isConnected` is also false for the type `unknown`, which it reports at start-up. */
function hasNetwork(state: NetInfoState | null): boolean {
  return state?.type !== "none";
}

/** Android stays connected while it has no service, and then only `isInternetReachable` changes. */
function hasConnectionChanged(previous: NetInfoState | null, state: NetInfoState): boolean {
  if (!previous) return !hasNetwork(state);
  if (previous.type !== state.type) return true;
  return hasNetwork(state) && !previous.isInternetReachable && state.isInternetReachable === true;
}

export function createNetwork(): Network {
  const listeners = createListeners<boolean>();
  let lastState: NetInfoState | null = null;

  // On iOS, NetInfo would probe an address every minute, and every 5 seconds while that fails.
  // The app's own requests show whether the API is reachable. Android never runs the probe.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    const hasChanged = hasConnectionChanged(lastState, state);
    lastState = state;
    if (hasChanged) runDetached("Handling a network change", listeners.emit(hasNetwork(state)));
  });
  // iOS reports no change that happened while the app was suspended.
  lifecycle.subscribe((isForeground) => {
    if (isForeground) runDetached("Reading the network state", NetInfo.refresh());
  });

  return { isConnected: () => hasNetwork(lastState), subscribe: listeners.subscribe };
}
