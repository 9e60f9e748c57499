import type { ObserverContext, SendHandler } from "@/lib/observer/context";
import { deleteMediaFile, deleteOrphanFiles, getMediaDirectory } from "@/lib/observer/mediaFiles";
import { isWaiting } from "@/lib/outbox/status";

import { findAlarm, updateAlarm } from "./alarmState";

/** Kept for audio and the database. Android counts 100 MB or more of system blocks as free. */
const RESERVED_BYTES = 250 * 1024 * 1024;
/** About 16 MB, which lets a nearly full phone record for as long as its clips upload. */
const MAX_CLIP_COUNT_IN_RESERVE = 4;

export interface Clip {
  alarmId: string;
  kind: "audio" | "video";
  path: string;
  mimeType: string;
  startedAt: number;
  durationMs: number;
}

function createClipHandler(kind: Clip["kind"], priority: number): SendHandler<Clip, void> {
  return {
    kind: `alarm-${kind}`,
    lane: "media",
    priority,
    send: ({ api }, [{ id, payload: clip }]) =>
      api.upload({
        route: `/sos/${clip.alarmId}/clips`,
        filePath: clip.path,
        mimeType: clip.mimeType,
        fields: {
          id,
          kind,
          startedAt: new Date(clip.startedAt).toISOString(),
          durationSec: String(Math.round(clip.durationMs / 1000)),
        },
      }),
    onAcknowledged(context, [{ payload: clip }]) {
      deleteMediaFile(context, clip.path);
      const sentClipCount = (findAlarm(context, clip.alarmId)?.sentClipCount ?? 0) + 1;
      updateAlarm(context, clip.alarmId, { sentClipCount });
    },
  };
}

/** Report photos have the priority between these two. */
export const CLIP_HANDLERS = {
  audio: createClipHandler("audio", 0),
  video: createClipHandler("video", 2),
};

export function getClipPath(context: ObserverContext, fileName: string): string {
  return `${getMediaDirectory(context, "evidence")}/${fileName}`;
}

export function enqueueClip(context: ObserverContext, clip: Clip): void {
  const item = { id: context.services.createId(), parentId: clip.alarmId, payload: clip };
  context.outbox.enqueue(CLIP_HANDLERS[clip.kind], item);
}

/** Offline, video would fill the phone at 480 MB an hour, and that would end the audio too. */
export function hasSpaceForVideo({ services, outbox }: ObserverContext): boolean {
  if (services.files.getFreeBytes() >= RESERVED_BYTES) return true;
  return outbox.listStatuses(CLIP_HANDLERS.video.kind).length < MAX_CLIP_COUNT_IN_RESERVE;
}

export function deleteOrphanClips(context: ObserverContext): void {
  const clips = Object.values(CLIP_HANDLERS).flatMap(context.outbox.listPayloads);
  const usedPaths = clips.map(({ path }) => path);
  deleteOrphanFiles(context, "evidence", usedPaths);
}

/** Counts the alarm's clips that the server has not acknowledged. */
export function countUnsentClips(
  context: ObserverContext,
  alarmId: string,
): { waitingCount: number; failedCount: number } {
  const statuses = Object.values(CLIP_HANDLERS)
    .flatMap(({ kind }) => context.outbox.listStatuses(kind))
    .filter(({ parentId }) => parentId === alarmId);
  const waitingCount = statuses.filter(isWaiting).length;
  return { waitingCount, failedCount: statuses.length - waitingCount };
}
