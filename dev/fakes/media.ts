function decodeBase64(text: string): Uint8Array {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

/** A grey picture of 6 by 8 pixels. */
export const SAMPLE_JPEG = decodeBase64(
  "/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAMCAgICAgMCAgIDAwMDBAYEBAQEBAgGBgUGCQgKCgkICQkKDA8MCgsOCwkJDRENDg8QEBEQCgwSExIQEw8QEBD/wAALCAAIAAYBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAACP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AfD//2Q==",
);

/** One grey H.264 frame of 16 by 16 pixels. */
export const SAMPLE_MP4 = decodeBase64(
  "AAAAIGZ0eXBpc29tAAACAGlzb21pc28yYXZjMW1wNDEAAALwbW9vdgAAAGxtdmhkAAAAAAAAAAAAAAAAAAAD6AAAA+gAAQAAAQAAAAAAAAAAAAAAAAEAAAAAAAAAAAAAAAAAAAABAAAAAAAAAAAAAAAAAABAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAgAAAj90cmFrAAAAXHRraGQAAAADAAAAAAAAAAAAAAABAAAAAAAAA+gAAAAAAAAAAAAAAAAAAAAAAAEAAAAAAAAAAAAAAAAAAAABAAAAAAAAAAAAAAAAAABAAAAAABAAAAAQAAAAAAAkZWR0cwAAABxlbHN0AAAAAAAAAAEAAAPoAAAAAAABAAAAAAG3bWRpYQAAACBtZGhkAAAAAAAAAAAAAAAAAABAAAAAQABVxAAAAAAALWhkbHIAAAAAAAAAAHZpZGUAAAAAAAAAAAAAAABWaWRlb0hhbmRsZXIAAAABYm1pbmYAAAAUdm1oZAAAAAEAAAAAAAAAAAAAACRkaW5mAAAAHGRyZWYAAAAAAAAAAQAAAAx1cmwgAAAAAQAAASJzdGJsAAAAvnN0c2QAAAAAAAAAAQAAAK5hdmMxAAAAAAAAAAEAAAAAAAAAAAAAAAAAAAAAABAAEABIAAAASAAAAAAAAAABDExhdmMgbGlieDI2NAAAAAAAAAAAAAAAAAAAAAAAAAAAGP//AAAANGF2Y0MBZAAK/+EAF2dkAAqs2V7ARAAAAwAEAAADAAg8SJZYAQAGaOvjyyLA/fj4AAAAABBwYXNwAAAAAQAAAAEAAAAUYnRydAAAAAAAAACQAAAAkAAAABhzdHRzAAAAAAAAAAEAAAABAABAAAAAABxzdHNjAAAAAAAAAAEAAAABAAAAAQAAAAEAAAAUc3RzegAAAAAAAAASAAAAAQAAABRzdGNvAAAAAAAAAAEAAAMgAAAAPXVkdGEAAAA1bWV0YQAAAAAAAAAhaGRscgAAAAAAAAAAbWRpcmFwcGwAAAAAAAAAAAAAAAAIaWxzdAAAAAhmcmVlAAAAGm1kYXQAAAAOZYiEABX//vfJ78Cf0uE=",
);

/** ADTS frames of AAC-LC, 44.1 kHz mono: a 440 Hz tone, and silence. */
export const TONE_FRAME = decodeBase64(
  "//FQQAX//AEKKoaqz5//q3//683q9TVXHz9QfDXOUp5tc9etJKUstpSPWnKJIJ8=",
);
export const SILENT_FRAME = decodeBase64("//FQQAF//AEYIAc=");
export const FRAME_DURATION_MS = (1024 / 44_100) * 1000;

export function concatBytes(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Measures audio of the fake recorder. Throws unless `bytes` holds only whole frames. */
export function measureAudio(bytes: Uint8Array): { audibleSec: number; silentSec: number } {
  const duration = { audibleSec: 0, silentSec: 0 };
  let offset = 0;
  while (offset < bytes.length) {
    const frame = [TONE_FRAME, SILENT_FRAME].find((candidate) =>
      candidate.every((byte, index) => bytes[offset + index] === byte),
    );
    if (!frame) throw new Error(`No whole ADTS frame at offset=${offset}`);
    duration[frame === TONE_FRAME ? "audibleSec" : "silentSec"] += FRAME_DURATION_MS / 1000;
    offset += frame.length;
  }
  return duration;
}
