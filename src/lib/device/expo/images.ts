import { File } from "expo-file-system";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";

import { type CompressImage, getCompressedSize, JPEG_QUALITY } from "../images";

/** When storage fills during the write, Android reports success and leaves a truncated file. */
async function assertCompleteJpeg(uri: string): Promise<void> {
  const bytes = await new File(uri).bytes();
  const hasEndMarker = bytes[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === 0xd9;
  if (!hasEndMarker) throw new Error(`The JPEG at uri=${uri} is truncated`);
}

export const compressImage: CompressImage = async (sourceUri) => {
  const context = ImageManipulator.manipulate(sourceUri);
  const images: ImageRef[] = [];

  async function renderImage(): Promise<ImageRef> {
    const image = await context.renderAsync();
    images.push(image);
    return image;
  }

  try {
    // Only a rendered image has its orientation applied, so only its size is the upright one.
    const original = await renderImage();
    const size = getCompressedSize(original);
    const isTooLarge = size.width < original.width;
    if (isTooLarge) context.resize(size);
    const image = isTooLarge ? await renderImage() : original;
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    await assertCompleteJpeg(result.uri);
    new File(sourceUri).delete();
    return result;
  } finally {
    // A decoded photo holds about 48 MB of native memory.
    for (const image of images) image.release();
    context.release();
  }
};
