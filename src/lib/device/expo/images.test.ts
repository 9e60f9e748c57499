import { ImageManipulator } from "expo-image-manipulator";

import { compressImage } from "./images";

const mockFile = { bytes: jest.fn(), delete: jest.fn() };

jest.mock("expo-file-system", () => ({ File: jest.fn(() => mockFile) }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

function loadImage(uprightSize: { width: number; height: number }) {
  let size = uprightSize;
  const release = jest.fn();
  const saveAsync = jest.fn(async () => ({ uri: "file:///cache/compressed.jpg", ...size }));
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({
    resize: (newSize) => (size = newSize),
    renderAsync: async () => ({ ...size, saveAsync, release }),
    release,
  });
  return { release, saveAsync };
}

beforeEach(() => {
  mockFile.bytes.mockResolvedValue(Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));
  mockFile.delete.mockClear();
});

test("R14: a portrait photo is saved at 1536 by 2048", async () => {
  loadImage({ width: 3000, height: 4000 });

  expect(await compressImage("file:///cache/1.jpg")).toMatchObject({ width: 1536, height: 2048 });
});

test("a small photo is still saved as a JPEG of quality 0.8", async () => {
  const { saveAsync } = loadImage({ width: 1000, height: 800 });

  await compressImage("file:///cache/1.jpg");

  expect(saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
});

test("both images and their context are released when saving fails", async () => {
  const { release, saveAsync } = loadImage({ width: 3000, height: 4000 });
  saveAsync.mockRejectedValue(new Error("Disk full"));

  await expect(compressImage("file:///cache/1.jpg")).rejects.toThrow("Disk full");
  expect(release).toHaveBeenCalledTimes(3);
});

test("a truncated JPEG is refused, and its source is kept", async () => {
  loadImage({ width: 1000, height: 800 });
  mockFile.bytes.mockResolvedValue(Uint8Array.of(0xff, 0xd8, 0x00));

  await expect(compressImage("file:///cache/1.jpg")).rejects.toThrow("truncated");
  expect(mockFile.delete).not.toHaveBeenCalled();
});
