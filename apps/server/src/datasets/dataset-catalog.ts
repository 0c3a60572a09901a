import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { DataSource } from 'typeorm';

import { OperatorError } from '../common/operator-error.ts';
import { createDatasetId, Dataset } from './dataset.ts';

/** The life cycle of datasets: `importing`, `active`, `previous`, `retired`, `deleted`. */
export class DatasetCatalog {
  constructor(
    private readonly dataSource: DataSource,
    private readonly mapDataDirectory: string,
  ) {}

  async findActiveDataset(): Promise<Dataset | undefined> {
    return (await this.findDatasets("state = 'active'"))[0];
  }

  /** The row precedes the directory, so that a killed import leaves no files without one. */
  async createDataset(now: Date): Promise<Dataset> {
    const dataset = new Dataset(createDatasetId(now), this.mapDataDirectory);
    await this.dataSource.query("INSERT INTO datasets (id, state) VALUES (?, 'importing')", [
      dataset.id,
    ]);
    await mkdir(dataset.directory, { recursive: true });
    return dataset;
  }

  /** One statement changes every state, so that readers always see exactly one active dataset. */
  async activateDataset(dataset: Dataset): Promise<void> {
    await this.dataSource.query(
      `UPDATE datasets SET state =
         CASE WHEN id = ? THEN 'active' WHEN state = 'active' THEN 'previous' ELSE 'retired' END
       WHERE state <> 'deleted'`,
      [dataset.id],
    );
  }

  /** Swaps the active and the previous dataset. The caller holds the import lock. */
  async activatePreviousDataset(): Promise<Dataset> {
    const [dataset] = await this.findDatasets("state = 'previous'");
    if (!dataset) throw new OperatorError('There is no previous map data to return to.');
    await this.activateDataset(dataset);
    return dataset;
  }

  /** The caller holds the import lock, so these datasets belong to failed or killed imports. */
  async retireUnfinishedDatasets(): Promise<void> {
    await this.dataSource.query("UPDATE datasets SET state = 'retired' WHERE state = 'importing'");
  }

  /** Keeps a dataset from deletion while an instance that lags behind the imports still serves it. */
  async extendLease(dataset: Dataset, leasedUntil: Date): Promise<void> {
    await this.dataSource.query('UPDATE datasets SET leased_until = ? WHERE id = ?', [
      leasedUntil,
      dataset.id,
    ]);
  }

  /** Deletes the retired datasets without a lease, and the local files of every deleted dataset. */
  async deleteUnusedDatasets(now: Date): Promise<void> {
    const unusedDatasets = await this.findDatasets(
      "state = 'retired' AND (leased_until IS NULL OR leased_until < ?)",
      [now],
    );
    for (const dataset of unusedDatasets) {
      await this.dropTables(dataset.getTableName(''));
      await this.dataSource.query("UPDATE datasets SET state = 'deleted' WHERE id = ?", [
        dataset.id,
      ]);
    }

    await mkdir(this.mapDataDirectory, { recursive: true });
    // The rows of deleted datasets remain, so that no instance removes a directory that it cannot identify.
    const deletedIds = new Set((await this.findDatasets("state = 'deleted'")).map(({ id }) => id));
    for (const name of await readdir(this.mapDataDirectory)) {
      if (!deletedIds.has(name.split('.')[0]!)) continue;
      await rm(join(this.mapDataDirectory, name), { recursive: true, force: true });
    }
  }

  private async dropTables(namePrefix: string): Promise<void> {
    const tables = await this.dataSource.query<{ name: string }[]>(
      `SELECT table_name AS name FROM information_schema.tables
       WHERE table_schema = DATABASE() AND LEFT(table_name, ?) = ?`,
      [namePrefix.length, namePrefix],
    );
    if (tables.length === 0) return;
    await this.dataSource.query('DROP TABLE IF EXISTS ??', [tables.map(({ name }) => name)]);
  }

  private async findDatasets(condition: string, parameters: unknown[] = []): Promise<Dataset[]> {
    const rows = await this.dataSource.query<{ id: string }[]>(
      `SELECT id FROM datasets WHERE ${condition}`,
      parameters,
    );
    return rows.map(({ id }) => new Dataset(id, this.mapDataDirectory));
  }
}
