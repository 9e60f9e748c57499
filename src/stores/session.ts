import { createContext, use } from "react";
import { useStore } from "zustand";

import type { SettingValues } from "@/lib/session/settings";
import type { ObserverRuntime } from "@/lib/sync/observerRuntime";
import type { Session } from "@/lib/sync/sessionManager";

import { useRuntime } from "./runtime";

/** Holds the last open observer, so that screens can finish rendering as a sign-out removes them. */
export const ObserverRuntimeContext = createContext<ObserverRuntime | null>(null);

export function useSession(): Session {
  return useStore(useRuntime().session.store);
}

/** For screens that exist only while an observer's data is open. */
export function useObserver(): ObserverRuntime {
  const observer = use(ObserverRuntimeContext);
  if (!observer) throw new Error("useObserver was called before any observer signed in");
  return observer;
}

export function useSetting<Name extends keyof SettingValues>(name: Name): SettingValues[Name] {
  return useStore(useRuntime().settings.store, (values) => values[name]);
}
