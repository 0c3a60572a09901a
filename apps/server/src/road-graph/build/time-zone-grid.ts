import type { BoundingBox, Coordinate } from '@virage/contracts';
import { find as findTimeZones } from 'geo-tz';

const CELL_SIZE_DEG = 0.25;
const COLUMN_COUNT = 360 / CELL_SIZE_DEG;
/** A cell on a zone boundary is split this many times each way, into parts of about 3 km. */
const SUBDIVISION_COUNT = 8;

export interface TimeZoneRectangle extends BoundingBox {
  timeZone: string;
}

/** Covers the roads of a map with rectangles that each lie in one time zone. */
export class TimeZoneGrid {
  private readonly cellIds = new Set<number>();

  addCoordinates(coordinates: readonly Coordinate[]): void {
    for (const [lat, lng] of coordinates) {
      const row = Math.floor((lat + 90) / CELL_SIZE_DEG);
      this.cellIds.add(row * COLUMN_COUNT + Math.floor((lng + 180) / CELL_SIZE_DEG));
    }
  }

  getRectangles(): TimeZoneRectangle[] {
    return mergeRows([...this.cellIds].flatMap(splitCell));
  }
}

function splitCell(cellId: number): TimeZoneRectangle[] {
  const south = Math.floor(cellId / COLUMN_COUNT) * CELL_SIZE_DEG - 90;
  const west = (cellId % COLUMN_COUNT) * CELL_SIZE_DEG - 180;
  const cell = createSquare(south, west, CELL_SIZE_DEG);
  const isUniform = [south, cell.north].every((lat) =>
    [west, cell.east].every((lng) => findTimeZones(lat, lng).includes(cell.timeZone)),
  );
  if (isUniform) return [cell];
  const sizeDeg = CELL_SIZE_DEG / SUBDIVISION_COUNT;
  const offsetsDeg = Array.from({ length: SUBDIVISION_COUNT }, (_, index) => index * sizeDeg);
  return offsetsDeg.flatMap((latOffset) =>
    offsetsDeg.map((lngOffset) => createSquare(south + latOffset, west + lngOffset, sizeDeg)),
  );
}

function createSquare(south: number, west: number, sizeDeg: number): TimeZoneRectangle {
  const timeZone = findTimeZones(south + sizeDeg / 2, west + sizeDeg / 2)[0]!;
  return { south, west, north: south + sizeDeg, east: west + sizeDeg, timeZone };
}

/** Joins west-to-east neighbours of one zone, because Valhalla scans the rectangles for each tile. */
function mergeRows(rectangles: TimeZoneRectangle[]): TimeZoneRectangle[] {
  rectangles.sort(
    (first, second) =>
      first.south - second.south || first.north - second.north || first.west - second.west,
  );
  const merged: TimeZoneRectangle[] = [];
  for (const rectangle of rectangles) {
    const previous = merged.at(-1);
    const isContinuation =
      previous?.timeZone === rectangle.timeZone &&
      previous.south === rectangle.south &&
      previous.north === rectangle.north &&
      previous.east === rectangle.west;
    if (isContinuation) previous.east = rectangle.east;
    else merged.push(rectangle);
  }
  return merged;
}
