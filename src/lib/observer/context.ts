import type { StoreApi } from "zustand/vanilla";

import type { Api } from "@/lib/api/client";
import type { ServerClock } from "@/lib/clock/serverClock";
import type { Database } from "@/lib/device/database";
import type { DeviceServices } from "@/lib/device/services";
import type { Outbox, OutboxHandler } from "@/lib/outbox/types";
import type { Settings } from "@/lib/session/settings";

import type { Changes } from "./changes";

/** What a feature needs to act for one observer. Feature functions take it first. */
export interface ObserverContext {
  observerId: string;
  services: DeviceServices;
  settings: Settings;
  database: Database;
  serverClock: ServerClock;
  api: Api;
  outbox: Outbox<ObserverContext>;
  changes: Changes;
  /** False from a 401 until the observer signs in again. No request succeeds meanwhile. */
  authorization: StoreApi<{ isAuthorized: boolean }>;
  /** Downloads every resource and starts sending what is due. Never rejects. */
  sync(): Promise<void>;
}

export type SendHandler<Payload, Response = unknown> = OutboxHandler<
  ObserverContext,
  Payload,
  Response
>;

export type Resource = "assignment" | "forms" | "lessons" | "messages" | "tracking" | "device";

/** How a feature takes part in sync and in the session. */
export interface Feature {
  handlers?: OutboxHandler<ObserverContext>[];
  /** Each function exchanges one resource with the server, at every sync. */
  pulls?: Partial<Record<Resource, (context: ObserverContext) => Promise<void>>>;
  /** Runs when the observer's data opens, before anything can write a new file. */
  deleteOrphanFiles?(context: ObserverContext): void;
  /** Runs when the observer's data opens. Returns the function that runs when it closes. */
  start?(context: ObserverContext): () => void;
  /** Counts the drafts that can still be sent. They block sign-out. */
  countSendableDrafts?(context: ObserverContext): number;
  /** At sign-out, deletes caches and acknowledged data, and keeps whatever was not delivered. */
  clearCache?(context: ObserverContext): void;
}
