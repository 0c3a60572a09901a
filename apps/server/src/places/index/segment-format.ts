/**
 * The index is split into segments of neighbouring places. A place's id is its segment's id times
 * `SEGMENT_SIZE` plus its ordinal in the segment, so a posting takes two bytes.
 */
export const SEGMENT_SIZE = 65_536;

export const BITMAP_SIZE_BYTES = SEGMENT_SIZE / 8;

/** A segment's `locations` column holds a 32-bit latitude and longitude for each ordinal. */
export const LOCATION_SIZE_BYTES = 8;

/** Encodes ordinals as a list, or as a bitmap where that is no longer. */
export function encodePostings(ordinals: number[]): Buffer {
  const postings = Buffer.alloc(Math.min(2 * ordinals.length, BITMAP_SIZE_BYTES));
  if (postings.length === BITMAP_SIZE_BYTES) {
    for (const ordinal of ordinals) postings[ordinal >> 3]! |= 1 << (ordinal & 7);
  } else {
    ordinals.forEach((ordinal, index) => postings.writeUInt16LE(ordinal, 2 * index));
  }
  return postings;
}

/** Sets the bit of each ordinal in `postings`. */
export function addPostingsToBitmap(postings: Buffer, bitmap: Int32Array): void {
  if (postings.length === BITMAP_SIZE_BYTES) {
    for (let index = 0; index < bitmap.length; index++) {
      bitmap[index]! |= postings.readInt32LE(4 * index);
    }
  } else {
    for (let offset = 0; offset < postings.length; offset += 2) {
      const ordinal = postings.readUInt16LE(offset);
      bitmap[ordinal >> 5]! |= 1 << ordinal;
    }
  }
}

export function listBitmapOrdinals(bitmap: Int32Array): number[] {
  const ordinals: number[] = [];
  for (let index = 0; index < bitmap.length; index++) {
    for (let bits = bitmap[index]!; bits !== 0; bits &= bits - 1) {
      ordinals.push(32 * index + 31 - Math.clz32(bits & -bits));
    }
  }
  return ordinals;
}
