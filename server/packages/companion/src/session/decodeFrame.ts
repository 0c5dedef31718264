import { BinaryReader, WireType } from '@bufbuild/protobuf/wire';
import { MAX_FRAME_BYTES } from '../GameSocket';
import { AppMessage } from '../generated/companion';

// Two bytes can decode to an object, so a frame of MAX_FRAME_BYTES could
// allocate millions of them. Only the map image may exceed this size.
const MAX_STRUCTURED_BYTES = 512 * 1024;

/** Field numbers of AppMessage.response, AppResponse.map, AppMap.jpgImage. */
const MAP_IMAGE_FIELD_PATH = [1, 8, 3];

function findField(message: Uint8Array, fieldNumber: number): Uint8Array {
  const reader = new BinaryReader(message);
  while (reader.pos < Math.min(reader.len, MAX_STRUCTURED_BYTES)) {
    const [currentFieldNumber, wireType] = reader.tag();
    if (
      currentFieldNumber === fieldNumber &&
      wireType === WireType.LengthDelimited
    ) {
      return reader.bytes();
    }
    reader.skip(wireType);
  }
  return new Uint8Array();
}

function isOversized(frame: Uint8Array): boolean {
  if (frame.length <= MAX_STRUCTURED_BYTES) {
    return false;
  }
  const image = MAP_IMAGE_FIELD_PATH.reduce(findField, frame);
  return (
    frame.length > MAX_FRAME_BYTES ||
    frame.length - image.length > MAX_STRUCTURED_BYTES
  );
}

/** Returns null for a malformed or oversized frame. */
export function decodeFrame(frame: Uint8Array): AppMessage | null {
  try {
    return isOversized(frame) ? null : AppMessage.decode(frame);
  } catch {
    return null;
  }
}
