/** ADTS is the framing of `.aac` files. Any run of whole frames is itself a playable file. */

const HEADER_LENGTH = 7;
const SAMPLES_PER_BLOCK = 1024;
const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];

/** The header stores a frame's length in 13 bits. */
export const MAX_FRAME_LENGTH = 8191;

interface Frame {
  byteLength: number;
  durationMs: number;
}

export interface AdtsChunk extends Frame {
  /** True if one more frame would exceed the duration limit. */
  isFull: boolean;
}

/** Returns null unless a valid header and its whole frame start at `offset`. */
function readFrame(view: DataView, offset: number): Frame | null {
  if (offset + HEADER_LENGTH > view.byteLength) return null;
  // Twelve sync bits, any MPEG version, and layer 0.
  const hasSyncWord = (view.getUint16(offset) & 0xfff6) === 0xfff0;
  const sampleRate = SAMPLE_RATES[(view.getUint8(offset + 2) >> 2) & 0xf];
  const byteLength = (view.getUint32(offset + 2) >> 5) & MAX_FRAME_LENGTH;
  const blockCount = (view.getUint8(offset + 6) & 0x3) + 1;
  const isWhole = byteLength >= HEADER_LENGTH && offset + byteLength <= view.byteLength;
  if (!hasSyncWord || sampleRate === undefined || !isWhole) return null;
  return { byteLength, durationMs: (blockCount * SAMPLES_PER_BLOCK * 1000) / sampleRate };
}

/** Measures the whole frames at the start of `bytes` that together last at most `maxDurationMs`. */
export function measureAdtsChunk(bytes: Uint8Array, maxDurationMs: number): AdtsChunk {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const chunk = { byteLength: 0, durationMs: 0, isFull: false };
  while (!chunk.isFull) {
    const frame = readFrame(view, chunk.byteLength);
    if (!frame) break;
    chunk.byteLength += frame.byteLength;
    chunk.durationMs += frame.durationMs;
    chunk.isFull = chunk.durationMs + frame.durationMs > maxDurationMs;
  }
  return chunk;
}
