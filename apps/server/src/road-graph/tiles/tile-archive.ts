import { closeSync, ftruncateSync, openSync, writeSync } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join, sep } from 'node:path';

import type { PagedFile } from './paged-file.ts';

const BLOCK_BYTES = 512;
const INDEX_ENTRY_BYTES = 16;
const SIZE_FIELD_OFFSET = 124;
const CHECKSUM_FIELD_OFFSET = 148;

function createTarHeader(name: string, byteCount: number): Buffer {
  const header = Buffer.alloc(BLOCK_BYTES);
  header.write(name);
  header.write('0000644', 100);
  header.write(byteCount.toString(8).padStart(11, '0'), SIZE_FIELD_OFFSET);
  header.write(`${' '.repeat(8)}0`, CHECKSUM_FIELD_OFFSET);
  const checksum = header.reduce((sum, byte) => sum + byte, 0);
  header.write(`${checksum.toString(8).padStart(6, '0')}\0`, CHECKSUM_FIELD_OFFSET);
  return header;
}

/**
 * Writes the layout of a Valhalla extract: a tar file whose first member, `index.bin`, locates the
 * tiles. Returns the file offset of each tile, whose bytes are zeros until the caller writes them.
 * Unlike a tar library, this leaves the zeros as holes in a sparse file.
 */
export function allocateArchive(
  fileDescriptor: number,
  tiles: readonly { tileId: number; byteCount: number }[],
): Map<number, number> {
  let archiveBytes = 0;
  const addMember = (name: string, byteCount: number) => {
    writeSync(fileDescriptor, createTarHeader(name, byteCount), 0, BLOCK_BYTES, archiveBytes);
    const offset = archiveBytes + BLOCK_BYTES;
    archiveBytes = offset + Math.ceil(byteCount / BLOCK_BYTES) * BLOCK_BYTES;
    return offset;
  };

  const index = Buffer.alloc(tiles.length * INDEX_ENTRY_BYTES);
  const indexOffset = addMember('index.bin', index.length);
  const offsetByTileId = new Map<number, number>();
  tiles.forEach(({ tileId, byteCount }, tileIndex) => {
    const offset = addMember(`${tileId}.gph`, byteCount);
    offsetByTileId.set(tileId, offset);
    index.writeUIntLE(offset, tileIndex * INDEX_ENTRY_BYTES, 6);
    index.writeUInt32LE(tileId, tileIndex * INDEX_ENTRY_BYTES + 8);
    index.writeUInt32LE(byteCount, tileIndex * INDEX_ENTRY_BYTES + 12);
  });
  writeSync(fileDescriptor, index, 0, index.length, indexOffset);
  ftruncateSync(fileDescriptor, archiveBytes + 2 * BLOCK_BYTES);
  return offsetByTileId;
}

/** Returns the file offset of each tile. */
export function readArchiveIndex(file: PagedFile): Map<number, number> {
  const indexBytes = parseInt(file.readBytes(SIZE_FIELD_OFFSET, 12).toString(), 8);
  const index = file.readBytes(BLOCK_BYTES, indexBytes);
  const offsetByTileId = new Map<number, number>();
  for (let position = 0; position < indexBytes; position += INDEX_ENTRY_BYTES) {
    offsetByTileId.set(index.readUInt32LE(position + 8), index.readUIntLE(position, 6));
  }
  return offsetByTileId;
}

/** Packs the output of `valhalla_build_tiles`. Valhalla's own script for this needs Python. */
export async function writeTileArchive(tileDirectory: string, archivePath: string): Promise<void> {
  const tiles = [];
  for (const name of (await readdir(tileDirectory, { recursive: true })).sort()) {
    if (!name.endsWith('.gph')) continue;
    // The path `2/000/789/131.gph` stands for level 2 and tile number 789131.
    const [level, ...digitGroups] = name.split(sep);
    const path = join(tileDirectory, name);
    const tileId = Number(level) + 8 * parseInt(digitGroups.join(''), 10);
    tiles.push({ path, tileId, byteCount: (await stat(path)).size });
  }
  const fileDescriptor = openSync(archivePath, 'w');
  try {
    const offsetByTileId = allocateArchive(fileDescriptor, tiles);
    for (const { path, tileId, byteCount } of tiles) {
      const offset = offsetByTileId.get(tileId);
      if (writeSync(fileDescriptor, await readFile(path), 0, byteCount, offset) < byteCount) {
        throw new Error(`Incomplete write of tile ${tileId} to ${archivePath}.`);
      }
    }
  } finally {
    closeSync(fileDescriptor);
  }
}
