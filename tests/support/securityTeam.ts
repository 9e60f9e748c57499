import { readFileSync } from "node:fs";

import { measureAudio } from "@dev/fakes/media";

import type { TestServer } from "./testServer";

export async function listOpenAlarms(server: TestServer) {
  return (await server.security.GET("/staff/alarms")).data.items;
}

/** Returns the points and clips of the server's only open alarm, oldest first. */
export async function getEvidence(server: TestServer) {
  const alarms = await listOpenAlarms(server);
  if (alarms.length !== 1) throw new Error(`Expected one open alarm; count=${alarms.length}`);
  const params = { path: { id: alarms[0].id } };
  const { alarm, points, clips } = (await server.security.GET("/staff/alarms/{id}", { params }))
    .data;
  return {
    alarm,
    points,
    audioClips: clips.filter(({ kind }) => kind === "audio"),
    videoClips: clips.filter(({ kind }) => kind === "video"),
  };
}

/** Measures the audio files that the server has stored, oldest first. */
export async function measureStoredAudio(server: TestServer) {
  const files = await server.listMedia();
  const clips = await server.query<{ sha256: string }>(
    "SELECT sha256 FROM evidence_clips WHERE kind = 'audio' ORDER BY started_at",
  );
  return clips.map((clip) =>
    measureAudio(readFileSync(files.find(({ sha256 }) => sha256 === clip.sha256).path)),
  );
}

export async function getAudibleSec(server: TestServer): Promise<number> {
  const clips = await measureStoredAudio(server);
  return clips.reduce((total, { audibleSec }) => total + audibleSec, 0);
}

export async function resolveAsTeam(server: TestServer): Promise<void> {
  const [{ id }] = await listOpenAlarms(server);
  await server.security.POST("/staff/alarms/{id}/resolve", { params: { path: { id } }, body: {} });
}

export async function switchTracking(
  server: TestServer,
  body: { enabled: boolean; intervalSec?: number; endsAt?: string },
): Promise<void> {
  await server.security.PUT("/staff/tracking", { body: { audience: { everyone: true }, ...body } });
}

export function listTrackingPoints(server: TestServer) {
  return server.query("SELECT captured_at FROM location_points WHERE reason = 'tracking'");
}
