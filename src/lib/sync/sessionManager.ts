import { createStore, type StoreApi } from "zustand/vanilla";

import { createApi } from "@/lib/api/client";
import type { ApiError } from "@/lib/api/errors";
import type { DeviceServices } from "@/lib/device/services";
import { logError, runDetached } from "@/lib/log";
import { type AccountFailure, type Credentials, requestLogin } from "@/lib/session/account";
import type { Settings } from "@/lib/session/settings";
import { createTokens } from "@/lib/session/tokens";

import { type ObserverRuntime, openObserverRuntime } from "./observerRuntime";
import { clearCaches, getSignOutBlockers } from "./signOut";

export type Session =
  | { status: "loading" | "signedOut" | "disabled"; observer: null }
  /** `expired`: the server refused the token. An alarm keeps running, and the outbox waits. */
  | { status: "signedIn" | "expired"; observer: ObserverRuntime };

/** `alarmRunning`: another observer's alarm is running on this phone. */
export type SignInFailure = AccountFailure | "alarmRunning";

export interface SessionManager {
  store: StoreApi<Session>;
  /** Opens the stored session, without the network. */
  restore(): Promise<void>;
  /** Resolves to null on success. */
  signIn(credentials: Credentials): Promise<SignInFailure | null>;
  /** Resolves to false, and changes nothing, while anything blocks sign-out. */
  signOut(): Promise<boolean>;
}

export function createSessionManager(
  services: DeviceServices,
  settings: Settings,
  onReachability: (isReachable: boolean) => void,
): SessionManager {
  const store = createStore<Session>(() => ({ status: "loading", observer: null }));
  const tokens = createTokens(services, settings);

  async function openObserver(observerId: string, isAuthorized: boolean): Promise<void> {
    // A closed observer's late request must never carry the next observer's token.
    const isOpen = (): boolean => settings.store.getState().observerId === observerId;
    const api = createApi({
      services,
      getToken: async () => (isOpen() ? tokens.read() : null),
      onUnauthorized(error, token) {
        if (!isOpen() || !tokens.isCurrent(token)) return;
        runDetached("Ending the session", endSession(error));
      },
      onReachability,
    });
    const options = { observerId, isAuthorized, services, settings, tokens, api };
    const observer = await openObserverRuntime(options);
    store.setState({ status: isAuthorized ? "signedIn" : "expired", observer });
  }

  async function closeObserver(status: "signedOut" | "disabled"): Promise<void> {
    const { observer } = store.getState();
    store.setState({ status, observer: null });
    await observer?.close();
    await settings.update({ observerId: null });
  }

  async function endSession(error: ApiError): Promise<void> {
    const { observer } = store.getState();
    if (!observer) return;
    runDetached("Deleting the refused token", tokens.delete());
    if (error.code === "disabled") return closeObserver("disabled");
    observer.authorization.setState({ isAuthorized: false });
    store.setState({ status: "expired", observer });
  }

  function revokeRetiredToken(): void {
    runDetached("Revoking the signed-out token", tokens.revokeRetired());
  }

  async function restore(): Promise<void> {
    const { observerId } = settings.store.getState();
    if (!observerId) {
      // The iOS keychain outlives a reinstall, and the settings do not.
      runDetached("Deleting a leftover token", tokens.delete());
      store.setState({ status: "signedOut", observer: null });
      return;
    }
    const isAuthorized = await tokens.read().then(Boolean, (error: unknown) => {
      logError("Reading the token", error);
      return true;
    });
    await openObserver(observerId, isAuthorized);
  }

  async function signIn(credentials: Credentials): Promise<SignInFailure | null> {
    const response = await requestLogin(services, credentials);
    if (typeof response === "string") return response;

    const { id: observerId, observerCode } = response.observer;
    const { observer } = store.getState();
    if (observer?.observerId === observerId) {
      await tokens.write(response.token);
      observer.authorization.setState({ isAuthorized: true });
      store.setState({ status: "signedIn", observer });
      return null;
    }
    if (observer?.safety.isAlarmRunning()) return "alarmRunning";
    if (observer) await closeObserver("signedOut");
    await tokens.write(response.token);
    await settings.update({ observerId, observerCode });
    await openObserver(observerId, true);
    revokeRetiredToken();
    return null;
  }

  async function signOut(): Promise<boolean> {
    const { observer } = store.getState();
    if (!observer || getSignOutBlockers(observer).isBlocked) return false;
    await closeObserver("signedOut");
    await settings.update({ observerCode: null });
    await tokens.retire();
    revokeRetiredToken();
    clearCaches(observer);
    return true;
  }

  if (services.lifecycle.isForeground()) revokeRetiredToken();
  services.network.subscribe((isConnected) => {
    if (isConnected) revokeRetiredToken();
  });

  return { store, restore, signIn, signOut };
}
