import { z } from "zod/v3";

import type { Schemas } from "@/lib/api/types";

export type ObserverEvent = Schemas["ObserverEvent"];

const common = { id: z.string(), syncWithinSec: z.number().min(0).default(0) };

const eventSchema: z.ZodType<ObserverEvent, z.ZodTypeDef, unknown> = z.discriminatedUnion("type", [
  z.object({
    ...common,
    type: z.literal("message"),
    messageId: z.string(),
    title: z.string(),
    body: z.string(),
  }),
  z.object({ ...common, type: z.literal("tracking-changed"), enabled: z.boolean() }),
  z.object({ ...common, type: z.literal("location-request") }),
  z.object({ ...common, type: z.literal("sos-resolved"), alarmId: z.string() }),
  z.object({ ...common, type: z.literal("content-changed") }),
  z.object({ ...common, type: z.literal("heartbeat") }),
]);

/** Returns null for anything else, such as a type that a newer server added. */
export function parseEvent(payload: unknown): ObserverEvent | null {
  return eventSchema.safeParse(payload).data ?? null;
}

const tapSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("message"), messageId: z.string().min(1) }),
  z.object({ type: z.literal("reminder"), formId: z.string().min(1) }),
]);

/** Returns what a tapped notification points to, or null if it only opens the app. */
export function parseTap(payload: unknown): z.infer<typeof tapSchema> | null {
  return tapSchema.safeParse(payload).data ?? null;
}
