import { createStore } from "zustand/vanilla";

import type { Api } from "@/lib/api/client";
import { createServerClock } from "@/lib/clock/serverClock";
import type { DeviceServices } from "@/lib/device/services";
import { logFailure } from "@/lib/log";
import { createChanges } from "@/lib/observer/changes";
import type { ObserverContext } from "@/lib/observer/context";
import { createOutbox } from "@/lib/outbox/outbox";
import type { Settings } from "@/lib/session/settings";
import type { Tokens } from "@/lib/session/tokens";
import { type SafetyRuntime, startSafetyRuntime } from "@/lib/sos/safetyRuntime";

import { FEATURES } from "./features";
import { createSynchronizer, type Synchronizer } from "./synchronizer";

/** One observer's open data, with everything that runs for them. */
export interface ObserverRuntime extends ObserverContext {
  safety: SafetyRuntime;
  synchronizer: Synchronizer;
  /** Stops all work for this observer. Their data stays on the phone. */
  close(): Promise<void>;
}

interface ObserverOptions {
  observerId: string;
  isAuthorized: boolean;
  services: DeviceServices;
  settings: Settings;
  tokens: Tokens;
  api: Api;
}

export async function openObserverRuntime(options: ObserverOptions): Promise<ObserverRuntime> {
  const { observerId, isAuthorized, services, settings, tokens, api } = options;
  const database = await services.openDatabase(observerId);
  const changes = createChanges();
  const getContext = (): ObserverContext => context;
  const outbox = createOutbox({
    database,
    clock: services.clock,
    handlers: FEATURES.flatMap((feature) => feature.handlers ?? []),
    getContext,
    onChange: () => changes.notify("outbox"),
  });
  const pulls = FEATURES.flatMap((feature) => Object.entries(feature.pulls ?? {}));
  const synchronizer = createSynchronizer(getContext, {
    ...Object.fromEntries(pulls),
    token: tokens.refreshIfDue,
  });
  const context: ObserverContext = {
    observerId,
    services,
    settings,
    database,
    serverClock: createServerClock(services.clock, database),
    api,
    outbox,
    changes,
    authorization: createStore(() => ({ isAuthorized })),
    sync: synchronizer.sync,
  };

  if (!isAuthorized) outbox.pause();
  context.authorization.subscribe((state) =>
    state.isAuthorized ? outbox.resume() : outbox.pause(),
  );
  for (const feature of FEATURES) feature.deleteOrphanFiles?.(context);
  const safety = startSafetyRuntime(context);
  const stopFunctions = [
    ...FEATURES.map((feature) => feature.start?.(context)),
    synchronizer.start(),
  ];

  async function close(): Promise<void> {
    for (const stop of stopFunctions) stop?.();
    outbox.pause();
    await logFailure("Stopping SOS and tracking", safety.stop());
    context.authorization.setState({ isAuthorized: false });
  }

  return Object.assign(context, { safety, synchronizer, close });
}
