import { randomBytes } from 'node:crypto';
import { join } from 'node:path';

/** The immutable result of one map import: a directory of files and a set of MySQL tables. */
export class Dataset {
  readonly directory: string;

  constructor(
    readonly id: string,
    mapDataDirectory: string,
  ) {
    this.directory = join(mapDataDirectory, id);
  }

  /** Returns the name of this dataset's copy of a template table. It needs no quoting in SQL. */
  getTableName(templateName: string): string {
    return `map_${this.id}_${templateName}`;
  }
}

/** Returns an id such as `20270107220900_3fa9`: the UTC time, and a random suffix. */
export function createDatasetId(date: Date): string {
  return `${date.toISOString().replace(/\D/g, '').slice(0, 14)}_${randomBytes(2).toString('hex')}`;
}
