import type { Files } from "@/lib/device/files";

import { assertFreeSpace } from "./disk";
import type { FakeProcess } from "./process";

export interface FakeFiles {
  service: Files;
  /** Returns the address of a new temporary file. */
  writeTemporaryFile(bytes: Uint8Array): string;
  /** Deletes a temporary file, and returns its content. */
  takeTemporaryFile(uri: string): Uint8Array;
}

export function createFakeFiles(
  process: FakeProcess,
  documents: Map<string, Uint8Array>,
  createUri: (bytes: Uint8Array) => string,
): FakeFiles {
  const temporaryFiles = new Map<string, Uint8Array>();
  const uris = new WeakMap<Uint8Array, string>();

  function getUri(bytes: Uint8Array): string {
    const uri = uris.get(bytes) ?? createUri(bytes);
    uris.set(bytes, uri);
    return uri;
  }

  function readFile(files: Map<string, Uint8Array>, path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`ENOENT: no file at path=${path}`);
    return bytes;
  }

  function takeTemporaryFile(uri: string): Uint8Array {
    const bytes = readFile(temporaryFiles, uri);
    temporaryFiles.delete(uri);
    return bytes;
  }

  return {
    service: {
      moveToDocuments: (sourceUri, path) =>
        process.call(() => void documents.set(path, takeTemporaryFile(sourceUri))),
      getUri: (path) => getUri(documents.get(path) ?? new Uint8Array()),
      getSize: (path) => documents.get(path)?.length ?? null,
      getFreeBytes() {
        const { isStorageFull, freeBytes } = process.state.getState();
        return isStorageFull ? 0 : freeBytes;
      },
      readBytes: (path, offset, length) => readFile(documents, path).slice(offset, offset + length),
      writeBytes(path, bytes) {
        assertFreeSpace(process.state.getState());
        if (process.isAlive()) documents.set(path, bytes.slice());
      },
      listFiles: (directory) =>
        [...documents.keys()].filter((path) => path.slice(0, path.lastIndexOf("/")) === directory),
      deleteFile(path) {
        if (process.isAlive()) documents.delete(path);
      },
      deleteTemporaryFiles: () => temporaryFiles.clear(),
    },
    writeTemporaryFile(bytes) {
      assertFreeSpace(process.state.getState());
      temporaryFiles.set(getUri(bytes), bytes);
      return getUri(bytes);
    },
    takeTemporaryFile,
  };
}
