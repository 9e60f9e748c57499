const MAX_LONG_EDGE_PX = 2048;
export const JPEG_QUALITY = 0.8;

export interface ImageSize {
  width: number;
  height: number;
}

/** Writes an upright JPEG of `getCompressedSize` to a new temporary file, and deletes the source. */
export type CompressImage = (sourceUri: string) => Promise<ImageSize & { uri: string }>;

/** Scales an upright image down to `MAX_LONG_EDGE_PX` on its long edge, and never up. */
export function getCompressedSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_LONG_EDGE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
