import { eq } from "drizzle-orm";

import { hasElapsed } from "@/lib/clock/elapsed";
import { audioRecordings } from "@/lib/db/schema/sos";
import type { ObserverContext } from "@/lib/observer/context";

import { type AdtsChunk, MAX_FRAME_LENGTH, measureAdtsChunk } from "./adts";
import { findAlarm } from "./alarmState";
import { type Clip, enqueueClip, getClipPath } from "./clips";

const CHUNK_DURATION_MS = 60_000;
/** A full chunk ends up to one frame early, and reading it on every tick would waste battery. */
const EARLIEST_READ_MS = CHUNK_DURATION_MS - 1_000;
/** Twice the size of a chunk at 64 kbit/s. */
const MAX_READ_LENGTH = 1024 * 1024;

type Recording = typeof audioRecordings.$inferSelect;

export function addRecording(context: ObserverContext, alarmId: string, path: string): string {
  const id = context.services.createId();
  const chunkStartedAt = context.serverClock.getTime();
  context.database
    .insert(audioRecordings)
    .values({ id, alarmId, path, chunkOffset: 0, chunkStartedAt })
    .run();
  return id;
}

function updateRecording(context: ObserverContext, id: string, values: Partial<Recording>): void {
  context.database.update(audioRecordings).set(values).where(eq(audioRecordings.id, id)).run();
}

function deleteRecording(context: ObserverContext, id: string): void {
  context.database.delete(audioRecordings).where(eq(audioRecordings.id, id)).run();
}

/** After an interruption, the next bytes belong to the present, not to the end of the last chunk. */
export function restartChunkTime(context: ObserverContext, recordingId: string): void {
  updateRecording(context, recordingId, { chunkStartedAt: context.serverClock.getTime() });
}

function getRemainingLength(context: ObserverContext, { path, chunkOffset }: Recording): number {
  return (context.services.files.getSize(path) ?? 0) - chunkOffset;
}

function describeClip({ alarmId, chunkStartedAt }: Recording): Omit<Clip, "path" | "durationMs"> {
  return { alarmId, kind: "audio", mimeType: "audio/aac", startedAt: Math.round(chunkStartedAt) };
}

/** Returns the recording with its position after the chunk. */
function queueChunk(
  context: ObserverContext,
  recording: Recording,
  bytes: Uint8Array,
  { byteLength, durationMs }: AdtsChunk,
): Recording {
  // The name repeats after a kill, so that no file is left without a row.
  const path = getClipPath(context, `${recording.id}-${recording.chunkOffset}.aac`);
  const position = {
    chunkOffset: recording.chunkOffset + byteLength,
    chunkStartedAt: recording.chunkStartedAt + durationMs,
  };
  context.services.files.writeBytes(path, bytes.subarray(0, byteLength));
  context.database.transaction(() => {
    enqueueClip(context, { ...describeClip(recording), path, durationMs });
    updateRecording(context, recording.id, position);
  });
  return { ...recording, ...position };
}

/** Queues the full chunks, and a last short one too unless `isGrowing`. */
function queueChunks(context: ObserverContext, first: Recording, isGrowing: boolean): Recording {
  let recording = first;
  for (;;) {
    const now = context.serverClock.getTime();
    const length = Math.min(getRemainingLength(context, recording), MAX_READ_LENGTH);
    const isTooEarly = isGrowing && !hasElapsed(recording.chunkStartedAt, now, EARLIEST_READ_MS);
    if (isTooEarly || length <= 0) return recording;

    const bytes = context.services.files.readBytes(recording.path, recording.chunkOffset, length);
    const chunk = measureAdtsChunk(bytes, CHUNK_DURATION_MS);
    const canGrow = isGrowing && !chunk.isFull && length < MAX_READ_LENGTH;
    if (chunk.byteLength === 0 || canGrow) return recording;
    recording = queueChunk(context, recording, bytes, chunk);
  }
}

function discardRecording(context: ObserverContext, recording: Recording): void {
  context.services.files.deleteFile(recording.path);
  deleteRecording(context, recording.id);
}

/** More than a partial frame is left only if the file is not ADTS. It then uploads whole. */
function closeRecording(context: ObserverContext, recording: Recording): void {
  if (getRemainingLength(context, recording) < MAX_FRAME_LENGTH) {
    return discardRecording(context, recording);
  }
  const clip = describeClip(recording);
  const endedAt = findAlarm(context, recording.alarmId)?.endedAt ?? context.serverClock.getTime();
  context.database.transaction(() => {
    enqueueClip(context, {
      ...clip,
      path: recording.path,
      mimeType: recording.chunkOffset === 0 ? "audio/mp4" : clip.mimeType,
      durationMs: Math.max(0, endedAt - clip.startedAt),
    });
    deleteRecording(context, recording.id);
  });
}

/**
 * Copies the closed chunks out of every recording and queues them. Every recording but
 * `openRecording` has ended, perhaps with its process, and is queued to its last frame and deleted.
 */
export function splitRecordings(
  context: ObserverContext,
  openRecording: { id: string; isGrowing: boolean } | null,
): void {
  for (const recording of context.database.select().from(audioRecordings).all()) {
    const alarmState = findAlarm(context, recording.alarmId)?.state;
    // An arming alarm can still be cancelled, and then nothing of it may leave the phone.
    if (alarmState === "arming") continue;
    if (alarmState === "cancelled") {
      discardRecording(context, recording);
    } else if (recording.id === openRecording?.id) {
      queueChunks(context, recording, openRecording.isGrowing);
    } else {
      closeRecording(context, queueChunks(context, recording, false));
    }
  }
}
