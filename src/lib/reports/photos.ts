import { and, eq, notInArray } from "drizzle-orm";

import { reportPhotos } from "@/lib/db/schema/reports";
import type { Database } from "@/lib/device/database";
import { logError } from "@/lib/log";
import type { ObserverContext } from "@/lib/observer/context";
import { deleteMediaFile, deleteOrphanFiles, getMediaDirectory } from "@/lib/observer/mediaFiles";

export type Photo = typeof reportPhotos.$inferSelect;

export interface CapturedPhoto {
  /** The camera's temporary file. */
  uri: string;
  takenAt: number;
}

/** Compressing deletes the camera's file, so a retry after a failed move starts from the copy. */
const compressedUris = new WeakMap<CapturedPhoto, string>();

export function getPhotoPath(context: ObserverContext, photoId: string): string {
  return `${getMediaDirectory(context, "photos")}/${photoId}.jpg`;
}

/** Compresses a camera's output into the observer's directory. Resolves to the photo's id. */
export async function storePhotoFile(
  context: ObserverContext,
  photo: CapturedPhoto,
): Promise<string> {
  const { compressImage, createId, files } = context.services;
  const photoId = createId();
  const uri = compressedUris.get(photo) ?? (await compressImage(photo.uri)).uri;
  compressedUris.set(photo, uri);
  await files.moveToDocuments(uri, getPhotoPath(context, photoId));
  return photoId;
}

/** Lists the photos of one report, or of all reports, oldest first. */
export function listPhotos(database: Database, reportId?: string): Photo[] {
  return database
    .select()
    .from(reportPhotos)
    .where(reportId === undefined ? undefined : eq(reportPhotos.reportId, reportId))
    .orderBy(reportPhotos.takenAt)
    .all();
}

export function insertPhoto(database: Database, photo: Photo): void {
  database.insert(reportPhotos).values(photo).run();
}

export function deletePhotoRow(database: Database, photoId: string): void {
  database.delete(reportPhotos).where(eq(reportPhotos.id, photoId)).run();
}

/** Deletes the rows of a report's photos other than `keptIds`, and returns their ids. */
export function deleteOtherPhotoRows(
  database: Database,
  reportId: string,
  keptIds: string[],
): string[] {
  return database
    .delete(reportPhotos)
    .where(and(eq(reportPhotos.reportId, reportId), notInArray(reportPhotos.id, keptIds)))
    .returning({ id: reportPhotos.id })
    .all()
    .map(({ id }) => id);
}

export function deletePhotoFiles(context: ObserverContext, photoIds: string[]): void {
  for (const photoId of photoIds) deleteMediaFile(context, getPhotoPath(context, photoId));
}

export function deleteOrphanPhotos(context: ObserverContext): void {
  const usedPaths = listPhotos(context.database).map(({ id }) => getPhotoPath(context, id));
  deleteOrphanFiles(context, "photos", usedPaths);
}

/** Deletes the camera's files of photos that were retaken, or never accepted. */
export function deleteRejectedPhotos(context: ObserverContext): void {
  try {
    context.services.files.deleteTemporaryFiles();
  } catch (error) {
    // The system can clear the cache at the same moment, and that must not fail a start.
    logError("Deleting temporary files", error);
  }
}
