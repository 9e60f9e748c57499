import { createStore, type StoreApi } from "zustand/vanilla";

import { createApi } from "@/lib/api/client";
import type { ApiError } from "@/lib/api/errors";
import type { DeviceServices } from "@/lib/device/services";
import { logError, logFailure, runDetached } from "@/lib/log";
import { type AccountFailure, type Credentials, requestLogin } from "@/lib/session/account";
import type { Settings, SettingValues } from "@/lib/session/settings";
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
  const tokens = createTokens(services);

  async function openObserver(observerId: string, isAuthorized: boolean): Promise<void> {
    const api = createApi({
      services,
      getToken: () => tokens.read(observerId),
      onUnauthorized: (error, token) =>
        runDetached("Ending the session", endSession(observerId, token, error)),
      onReachability,
    });
    const options = { observerId, isAuthorized, services, settings, tokens, api };
    const observer = await openObserverRuntime(options);
    store.setState({ status: isAuthorized ? "signedIn" : "expired", observer });
  }

  /** Full storage must not keep anyone from signing in or out; memory holds the values. */
  function updateSettings(values: Partial<SettingValues>): Promise<void> {
    return logFailure("Storing the settings", settings.update(values));
  }

  async function closeObserver(
    observer: ObserverRuntime,
    status: "signedOut" | "disabled",
  ): Promise<void> {
    store.setState({ status, observer: null });
    await Promise.all([observer.close(), updateSettings({ observerId: null })]);
  }

  async function endSession(
    observerId: string,
    refusedToken: string | null,
    error: ApiError,
  ): Promise<void> {
    const currentToken = await tokens.read(observerId);
    const { observer } = store.getState();
    // A late response to an earlier session says nothing about this one.
    if (observer?.observerId !== observerId || refusedToken !== currentToken) return;
    runDetached("Deleting the refused token", tokens.delete());
    if (error.code === "disabled") return closeObserver(observer, "disabled");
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
      // The location task outlives a process that was killed during sign-out.
      runDetached("Stopping a leftover location task", services.location.stopUpdates());
      store.setState({ status: "signedOut", observer: null });
      return;
    }
    const isAuthorized = await tokens.read(observerId).then(Boolean, (error: unknown) => {
      logError("Reading the token", error);
      return true;
    });
    await openObserver(observerId, isAuthorized);
  }

  async function signIn(credentials: Credentials): Promise<SignInFailure | null> {
    const response = await requestLogin(services, credentials);
    if (typeof response === "string") return response;

    const { id: observerId, observerCode } = response.observer;
    const { teamPhone } = response;
    const { observer } = store.getState();
    if (observer?.observerId === observerId) {
      await tokens.write(observerId, response.token);
      observer.authorization.setState({ isAuthorized: true });
      store.setState({ status: "signedIn", observer });
      return null;
    }
    if (observer?.safety.isAlarmRunning()) return "alarmRunning";
    if (observer) await closeObserver(observer, "signedOut");
    await tokens.write(observerId, response.token);
    await updateSettings({ observerId, observerCode, teamPhone });
    await openObserver(observerId, true);
    revokeRetiredToken();
    return null;
  }

  async function signOut(): Promise<boolean> {
    const { observer } = store.getState();
    if (!observer || getSignOutBlockers(observer).isBlocked) return false;
    await Promise.all([
      closeObserver(observer, "signedOut"),
      updateSettings({ observerCode: null }),
      logFailure("Retiring the token", tokens.retire()),
    ]);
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
