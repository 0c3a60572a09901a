import type { BatchInserter, ColumnValue } from '../../map-import/batch-inserter.ts';
import type { ImportContext } from '../../map-import/map-importer.ts';
import { SHAPE_COLUMNS } from '../geometry/spatial-key.ts';

const COLUMNS_BY_TABLE = {
  places: [
    'id',
    'provider_id',
    'category',
    'spatial_key',
    'lat',
    'lng',
    'street_id',
    'site_id',
    'details',
  ],
  house_numbers: ['street_id', 'number_key', 'place_id'],
  street_shapes: [...SHAPE_COLUMNS, 'id', 'street_id', 'shape'],
  search_segments: ['id', 'west', 'south', 'east', 'north', 'locations'],
  search_postings: ['segment_id', 'term', 'postings'],
  search_words: ['word'],
  buildings: [...SHAPE_COLUMNS, 'id', 'shape'],
  entrances: ['id', 'site_id', 'lat', 'lng', 'label'],
  parking_spots: [...SHAPE_COLUMNS, 'place_id', 'details'],
};
type TableName = keyof typeof COLUMNS_BY_TABLE;

/**
 * Rows arrive in spatial order, so these indexes would take random writes, which slow down once an
 * index outgrows the buffer pool. They are built after the load. Each is named after its column.
 */
const DEFERRED_INDEXES: [TableName, string][] = [
  ['places', 'provider_id'],
  ['buildings', 'id'],
];

/** The tables of places, entrances and parking in a dataset under construction. */
export class PlaceTables {
  private readonly inserters = new Map<string, BatchInserter>();

  constructor(readonly context: ImportContext) {}

  async createTables(): Promise<void> {
    for (const [templateName, columnNames] of Object.entries(COLUMNS_BY_TABLE)) {
      const tableName = await this.context.createTable(templateName);
      this.inserters.set(templateName, this.context.createInserter(tableName, columnNames));
    }
    await this.alterDeferredIndexes((column) => `DROP INDEX ${column}`);
  }

  addRow(tableName: TableName, row: ColumnValue[]): void {
    this.inserters.get(tableName)!.addRow(row);
  }

  getRowCount(tableName: TableName): number {
    return this.inserters.get(tableName)!.rowCount;
  }

  async waitForCapacity(): Promise<void> {
    for (const inserter of this.inserters.values()) await inserter.waitForCapacity();
  }

  async flushRows(): Promise<void> {
    await Promise.all([...this.inserters.values()].map((inserter) => inserter.flushRows()));
  }

  async buildDeferredIndexes(): Promise<void> {
    await this.flushRows();
    await this.alterDeferredIndexes((column) => `ADD INDEX ${column} (${column})`);
  }

  private async alterDeferredIndexes(createClause: (column: string) => string): Promise<void> {
    const { dataSource, dataset } = this.context;
    for (const [tableName, column] of DEFERRED_INDEXES) {
      await dataSource.query(
        `ALTER TABLE ${dataset.getTableName(tableName)} ${createClause(column)}`,
      );
    }
  }
}
