const MARKER = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = Buffer.from([MARKER, 0xd9]);

/** Application segments and comments, except JFIF (e0) and Adobe's (ee), which say how colours are coded. */
const isMetadata = (segment: number): boolean => segment > 0xe0 && segment !== 0xee;

/**
 * A JPEG without its metadata and whatever trails it. Inside a PDF it cannot be encoded afresh, because the
 * page describes its size and colour space.
 */
export function bareJpeg(bytes: Uint8Array): Buffer {
  const jpeg = Buffer.from(bytes);
  const kept = [jpeg.subarray(0, 2)];
  let at = 2;
  for (let segment = jpeg.readUInt8(at + 1); segment !== START_OF_SCAN; segment = jpeg.readUInt8(at + 1)) {
    const isPadding = jpeg[at] !== MARKER || segment === MARKER;
    const next = isPadding ? at + 1 : at + 2 + jpeg.readUInt16BE(at + 2);
    if (!isPadding && !isMetadata(segment)) kept.push(jpeg.subarray(at, next));
    at = next;
  }
  const end = jpeg.indexOf(END_OF_IMAGE, at);
  return Buffer.concat([...kept, jpeg.subarray(at, end < 0 ? undefined : end), END_OF_IMAGE]);
}
