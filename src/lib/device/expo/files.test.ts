import { Directory, File, Paths } from "expo-file-system";

import { files, uploadFile } from "./files";

const mockFile = {
  exists: true,
  size: 3,
  parentDirectory: { create: jest.fn() },
  delete: jest.fn(),
  move: jest.fn(),
  open: jest.fn(),
  upload: jest.fn(),
  write: jest.fn(),
};

jest.mock("expo-file-system", () => ({
  File: jest.fn((...segments) => ({ ...mockFile, uri: segments.join("/") })),
  Directory: jest.fn(() => ({ exists: false })),
  FileMode: { ReadOnly: "r" },
  Paths: { cache: "file:///cache", document: "file:///documents" },
  UploadType: { MULTIPART: 1 },
}));

const UPLOAD = {
  url: "https://api.example.org/reports/1/photos",
  headers: { Authorization: "Bearer token" },
  filePath: "photos/1.jpg",
  mimeType: "image/jpeg",
  fields: { id: "1" },
  signal: new AbortController().signal,
  onProgress() {},
};

beforeEach(() => {
  jest.clearAllMocks();
  mockFile.exists = true;
});

test("moveToDocuments creates the destination's directory", async () => {
  await files.moveToDocuments("file:///cache/1.jpg", "photos/1.jpg");

  expect(mockFile.parentDirectory.create).toHaveBeenCalledWith({
    intermediates: true,
    idempotent: true,
  });
  expect(mockFile.move.mock.lastCall[0].uri).toBe("file:///documents/photos/1.jpg");
});

test("moveToDocuments rejects when the move fails", async () => {
  mockFile.move.mockRejectedValueOnce(new Error("Disk full"));

  await expect(files.moveToDocuments("file:///cache/1.jpg", "1.jpg")).rejects.toThrow("Disk full");
});

test("readBytes reads from the offset through a read-only handle", () => {
  const handle = {
    offset: 0,
    readBytes: (length) => Uint8Array.of(handle.offset, length),
    close() {},
  };
  mockFile.open.mockReturnValue(handle);

  expect(files.readBytes("a.aac", 7, 9)).toEqual(Uint8Array.of(7, 9));
  expect(mockFile.open).toHaveBeenCalledWith("r");
});

test("readBytes closes the handle when the read fails", () => {
  const close = jest.fn();
  mockFile.open.mockReturnValue({
    close,
    readBytes() {
      throw new Error("Read failed");
    },
  });

  expect(() => files.readBytes("a.aac", 0, 1)).toThrow("Read failed");
  expect(close).toHaveBeenCalled();
});

describe("writeBytes", () => {
  /** Like FileChannel.write on Android, it writes the bytes that fit and throws nothing. */
  function limitFreeSpace(freeBytes: number) {
    mockFile.write.mockImplementation(function (bytes) {
      this.size = Math.min(bytes.length, freeBytes);
    });
  }

  test("writes bytes that fit", () => {
    limitFreeSpace(8);

    files.writeBytes("a.aac", new Uint8Array(8));

    expect(mockFile.write).toHaveBeenCalledWith(new Uint8Array(8));
  });

  test("throws when storage fills during the write", () => {
    limitFreeSpace(5);

    expect(() => files.writeBytes("a.aac", new Uint8Array(8))).toThrow("Wrote 5 of 8 bytes");
  });
});

test.each([
  [4096, 4096],
  [0, 0],
  [null, Infinity],
])("availableDiskSpace=%s gives %s free bytes", (availableDiskSpace, expected) => {
  Object.assign(Paths, { availableDiskSpace });

  expect(files.getFreeBytes()).toBe(expected);
});

test("a missing directory has no files", () => {
  expect(files.listFiles("photos")).toEqual([]);
});

test("deleteTemporaryFiles deletes the files in the camera's cache directory", () => {
  const photo = Object.assign(Object.create(File.prototype), mockFile);
  jest.mocked(Directory).mockImplementationOnce(() => ({ exists: true, list: () => [photo] }));

  files.deleteTemporaryFiles();

  expect(Directory).toHaveBeenNthCalledWith(1, "file:///cache", "Camera");
  expect(photo.delete).toHaveBeenCalledTimes(1);
});

test("deleteTemporaryFiles also clears the copies that iOS makes of uploads", () => {
  files.deleteTemporaryFiles();

  expect(Directory).toHaveBeenCalledWith("file:///cache", "uploads");
});

test("an upload is multipart, in a foreground session", async () => {
  await uploadFile(UPLOAD);

  expect(mockFile.upload).toHaveBeenCalledWith(UPLOAD.url, {
    uploadType: 1,
    fieldName: "file",
    mimeType: "image/jpeg",
    parameters: { id: "1" },
    headers: UPLOAD.headers,
    signal: UPLOAD.signal,
    onProgress: UPLOAD.onProgress,
    sessionType: "foreground",
  });
});

describe("a missing file", () => {
  beforeEach(() => {
    mockFile.exists = false;
  });

  test("has no size", () => {
    expect(files.getSize("1.jpg")).toBeNull();
  });

  test("is not deleted", () => {
    files.deleteFile("1.jpg");

    expect(mockFile.delete).not.toHaveBeenCalled();
  });

  test("is not uploaded", async () => {
    await expect(uploadFile(UPLOAD)).rejects.toThrow("filePath=photos/1.jpg");
  });
});
