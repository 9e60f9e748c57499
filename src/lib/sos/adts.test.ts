import fc from "fast-check";

import { measureAdtsChunk } from "./adts";

const FRAME_DURATION_MS = (1024 * 1000) / 44100;
const PROPERTY_OPTIONS = { seed: 3, numRuns: 200 };

/** An AAC-LC frame at 44.1 kHz, mono. */
function createFrame(payload: Uint8Array) {
  const length = payload.length + 7;
  const lengthBytes = [0x40 | (length >> 11), (length >> 3) & 0xff, ((length & 7) << 5) | 0x1f];
  return Buffer.from([0xff, 0xf1, 0x50, ...lengthBytes, 0xfc, ...payload]);
}

function splitStream(stream: Uint8Array, maxDurationMs: number) {
  const chunks = [];
  for (let offset = 0; ;) {
    const chunk = measureAdtsChunk(stream.subarray(offset), maxDurationMs);
    if (chunk.byteLength === 0) return chunks;
    chunks.push({ ...chunk, bytes: stream.subarray(offset, offset + chunk.byteLength) });
    offset += chunk.byteLength;
  }
}

const frameArbitrary = fc.uint8Array({ maxLength: 400, size: "max" }).map(createFrame);
const framesArbitrary = fc.array(frameArbitrary, { minLength: 1, maxLength: 40, size: "max" });
const durationArbitrary = fc.integer({ min: 24, max: 500 });

test("the chunks rejoin into the recording, byte for byte", () => {
  const property = fc.property(framesArbitrary, durationArbitrary, (frames, maxDurationMs) => {
    const stream = Buffer.concat(frames);
    const chunks = splitStream(stream, maxDurationMs);
    expect(Buffer.concat(chunks.map(({ bytes }) => bytes)).equals(stream)).toBe(true);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a chunk holds as many whole frames as fit its duration", () => {
  const property = fc.property(framesArbitrary, durationArbitrary, (frames, maxDurationMs) => {
    const expectedFrames = frames.slice(0, Math.floor(maxDurationMs / FRAME_DURATION_MS));
    const chunk = measureAdtsChunk(Buffer.concat(frames), maxDurationMs);
    expect(chunk.byteLength).toBe(Buffer.concat(expectedFrames).length);
    expect(chunk.durationMs).toBeCloseTo(expectedFrames.length * FRAME_DURATION_MS);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("every chunk but the last is full", () => {
  const property = fc.property(framesArbitrary, durationArbitrary, (frames, maxDurationMs) => {
    const chunks = splitStream(Buffer.concat(frames), maxDurationMs);
    expect(chunks.slice(0, -1).filter(({ isFull }) => !isFull)).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a partial last frame is left out", () => {
  const property = fc.property(framesArbitrary, frameArbitrary, fc.nat(), (frames, last, cut) => {
    const wholeFrames = Buffer.concat(frames);
    const stream = Buffer.concat([wholeFrames, last.subarray(0, cut % last.length)]);
    expect(measureAdtsChunk(stream, 60_000).byteLength).toBe(wholeFrames.length);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("arbitrary bytes after a sync word never give a chunk longer than the input", () => {
  const property = fc.property(fc.uint8Array({ maxLength: 9000, size: "max" }), (bytes) => {
    const stream = Buffer.from([0xff, 0xf1, ...bytes]);
    expect(measureAdtsChunk(stream, 60_000).byteLength).toBeLessThanOrEqual(stream.length);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a chunk that can take another frame is not full", () => {
  expect(measureAdtsChunk(createFrame(new Uint8Array(9)), 60_000).isFull).toBe(false);
});

test("a header with a frame length of zero gives no chunk", () => {
  const header = Buffer.from([0xff, 0xf1, 0x50, 0x40, 0x00, 0x1f, 0xfc]);
  expect(measureAdtsChunk(header, 60_000).byteLength).toBe(0);
});

test("an MP4 file gives no chunk", () => {
  expect(measureAdtsChunk(Buffer.from("\0\0\0\x18ftypM4A "), 60_000).byteLength).toBe(0);
});
