import type { Position } from '../tile-grid.ts';

/** Joins each line with one that starts where it ends, without reversing any. */
export function joinLines(lines: Position[][]): Position[][] {
  if (lines.length === 1) return lines;
  const formatKey = ([x, y]: Position) => `${x},${y}`;
  const endKeys = new Set(lines.map((line) => formatKey(line.at(-1)!)));
  const linesByStartKey = new Map<string, Position[][]>();
  for (const line of lines) {
    const key = formatKey(line[0]!);
    if (!linesByStartKey.get(key)?.push(line)) linesByStartKey.set(key, [line]);
  }

  const joinedLines: Position[][] = [];
  const startKeys = [...linesByStartKey.keys()];
  // First the chains that nothing leads into, so that only cycles are entered in the middle.
  for (const startKey of [...startKeys.filter((key) => !endKeys.has(key)), ...startKeys]) {
    for (let line; (line = linesByStartKey.get(startKey)!.pop());) {
      const joinedLine = [line[0]!];
      for (; line; line = linesByStartKey.get(formatKey(line.at(-1)!))?.pop()) {
        for (let index = 1; index < line.length; index++) joinedLine.push(line[index]!);
      }
      joinedLines.push(joinedLine);
    }
  }
  return joinedLines;
}
