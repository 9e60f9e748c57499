import NetInfo from "@react-native-community/netinfo";

import { runDetached } from "@/lib/log";

import { createListeners } from "../listeners";
import type { Network } from "../network";
import { lifecycle } from "./lifecycle";

export function createNetwork(): Network {
  const listeners = createListeners<boolean>();
  // Until the system reports otherwise, a request is worth trying.
  let isConnected = true;

  // NetInfo would probe a Google address. The app's own requests show whether the API is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    if (state.isConnected === null || state.isConnected === isConnected) return;
    isConnected = state.isConnected;
    runDetached("Handling a network change", listeners.emit(isConnected));
  });
  // iOS reports no change that happened while the app was suspended.
  lifecycle.subscribe((isForeground) => {
    if (isForeground) runDetached("Reading the network state", NetInfo.refresh());
  });

  return { isConnected: () => isConnected, subscribe: listeners.subscribe };
}
