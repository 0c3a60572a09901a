import { type FileHandle, open } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';

import Pbf from 'pbf';

import { MapFileError } from './map-file-error.ts';
import type { OsmElement } from './osm-elements.ts';
import { decodePrimitiveBlock } from './pbf-block-decoder.ts';

export const REQUIRED_PBF_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];
export const SORTED_PBF_FEATURE = 'Sort.Type_then_ID';

/** The format's limit for one blob. */
const MAX_BLOB_SIZE_BYTES = 32 * 1024 * 1024;

interface FileBlock {
  type: string;
  sizeBytes: number;
  decodeData<Result>(decode: (data: Uint8Array) => Result): Promise<Result>;
}

/** Yields the elements of each data block, in file order. */
export async function* readPbfFile(
  file: string,
  reportBytesRead?: (sizeBytes: number) => void,
): AsyncGenerator<OsmElement[]> {
  for await (const block of readFileBlocks(file)) {
    if (block.type === 'OSMData') yield await block.decodeData(decodePrimitiveBlock);
    reportBytesRead?.(block.sizeBytes);
  }
}

/**
 * Checks the header and the framing without reading the data, so that a truncated download is
 * refused in seconds and not at the end of a long import.
 */
export async function inspectPbfFile(file: string): Promise<{ isSorted: boolean }> {
  let isSorted = false;
  for await (const block of readFileBlocks(file)) {
    if (block.type !== 'OSMHeader') continue;
    const header = await block.decodeData((data) => new Pbf(data));
    header.readFields((field) => {
      if (field !== 4 && field !== 5) return;
      const feature = header.readString();
      isSorted ||= feature === SORTED_PBF_FEATURE;
      if (field === 4 && !REQUIRED_PBF_FEATURES.includes(feature)) {
        throw new MapFileError(file, `it requires the unsupported PBF feature "${feature}"`);
      }
    }, null);
  }
  return { isSorted };
}

async function* readFileBlocks(file: string): AsyncGenerator<FileBlock> {
  const handle = await open(file);
  try {
    const { size } = await handle.stat();
    for (let position = 0; position < size;) {
      const block = await readFileBlock({ file, handle, size }, position);
      position += block.sizeBytes;
      yield block;
    }
  } finally {
    await handle.close();
  }
}

/** A block is the size of its `BlobHeader`, that header, and a `Blob`. */
async function readFileBlock(
  { file, handle, size }: { file: string; handle: FileHandle; size: number },
  blockPosition: number,
): Promise<FileBlock> {
  function assertInFile(endPosition: number): void {
    if (endPosition <= size) return;
    throw new MapFileError(file, `the file is truncated at byte ${size}. Download it again`);
  }

  async function decodeRange<Result>(
    position: number,
    length: number,
    decode: (data: Buffer) => Result,
  ) {
    assertInFile(position + length);
    try {
      if (length > MAX_BLOB_SIZE_BYTES) throw new Error(`a length of ${length} bytes`);
      const { buffer } = await handle.read(Buffer.allocUnsafe(length), 0, length, position);
      return decode(buffer);
    } catch (error) {
      throw new MapFileError(
        file,
        `the block at byte ${blockPosition} is unreadable (${(error as Error).message})`,
      );
    }
  }

  const headerSize = await decodeRange(blockPosition, 4, (data) => data.readUInt32BE());
  const { type, blobSize } = await decodeRange(blockPosition + 4, headerSize, decodeBlobHeader);
  const blobPosition = blockPosition + 4 + headerSize;
  assertInFile(blobPosition + blobSize);
  return {
    type,
    sizeBytes: 4 + headerSize + blobSize,
    decodeData: (decode) => decodeRange(blobPosition, blobSize, (blob) => decode(decodeBlob(blob))),
  };
}

function decodeBlobHeader(data: Buffer): { type: string; blobSize: number } {
  return new Pbf(data).readFields(
    (field, header, pbf) => {
      if (field === 1) header.type = pbf.readString();
      else if (field === 3) header.blobSize = pbf.readVarint();
    },
    { type: '', blobSize: 0 },
  );
}

function decodeBlob(blob: Buffer): Uint8Array {
  const { data } = new Pbf(blob).readFields<{ data?: Uint8Array }>((field, result, pbf) => {
    if (field === 1) result.data = pbf.readBytes();
    else if (field === 3)
      result.data = inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOB_SIZE_BYTES });
  }, {});
  if (!data) throw new Error('only zlib compression is supported');
  return data;
}
