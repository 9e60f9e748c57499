import { Directory, File, FileMode, Paths, UploadType } from "expo-file-system";

import type { Files, UploadFile } from "../files";

/**
 * Where expo-camera and expo-image-manipulator write, in the cache directory of both systems. iOS
 * copies each upload to `uploads`, where it stays if the process is killed.
 */
const TEMPORARY_DIRECTORY_NAMES = ["Camera", "ImageManipulator", "uploads"];

function listDirectory(directory: Directory): File[] {
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getFileWithParent(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files: Files = {
  async moveToDocuments(sourceUri, path) {
    await new File(sourceUri).move(getFileWithParent(path), { overwrite: true });
  },
  getUri: (path) => getFile(path).uri,
  getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  // iOS gives null if it cannot read the volume's attributes.
  getFreeBytes: () => Paths.availableDiskSpace ?? Infinity,
  readBytes(path, offset, length) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  writeBytes(path, bytes) {
    const file = getFileWithParent(path);
    file.write(bytes);
    // When storage fills during the write, Android reports success and leaves a truncated file.
    if (file.size !== bytes.length) {
      throw new Error(`Wrote ${file.size} of ${bytes.length} bytes to path=${path}`);
    }
  },
  listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return listDirectory(directory).map((file) => `${directoryPath}/${file.name}`);
  },
  deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) {
      for (const file of listDirectory(new Directory(Paths.cache, name))) file.delete();
    }
  },
};

export const uploadFile: UploadFile = async (request) => {
  const file = getFile(request.filePath);
  if (!file.exists) throw new Error(`No file at filePath=${request.filePath}`);
  return file.upload(request.url, {
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    mimeType: request.mimeType,
    parameters: request.fields,
    headers: request.headers,
    signal: request.signal,
    onProgress: request.onProgress,
    // The default session of iOS waits while offline instead of failing, and holds up the queue.
    sessionType: "foreground",
  });
};
