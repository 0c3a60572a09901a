import { mkdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';

import type { DataSource } from 'typeorm';

import type { Dataset } from '../datasets/dataset.ts';
import { BatchInserter } from './batch-inserter.ts';
import { GeometryStore } from './geometry/geometry-store.ts';
import type { ImportContext } from './map-importer.ts';

/** Owns the temporary files and inserters of one import. */
export class ImportSession implements ImportContext {
  /** Beside the dataset, because the system's temporary directory is often small or held in memory. */
  readonly temporaryDirectory: string;
  readonly geometryStore: GeometryStore;
  private readonly inserters: BatchInserter[] = [];

  constructor(
    readonly dataset: Dataset,
    readonly dataSource: DataSource,
    readonly reportProgress: (message: string) => void,
  ) {
    this.temporaryDirectory = `${dataset.directory}.import`;
    mkdirSync(this.temporaryDirectory);
    this.geometryStore = new GeometryStore(this.temporaryDirectory);
  }

  readonly createTable = async (templateName: string) => {
    const tableName = this.dataset.getTableName(templateName);
    await this.dataSource.query('CREATE TABLE ?? LIKE ??', [tableName, templateName]);
    return tableName;
  };

  readonly createInserter = (tableName: string, columnNames: string[]) => {
    const inserter = new BatchInserter(this.dataSource, tableName, columnNames);
    this.inserters.push(inserter);
    return inserter;
  };

  readonly getNodeCoordinate = (nodeId: number) => this.geometryStore.getNodeCoordinate(nodeId);

  readonly getWayGeometry = (wayId: number) => this.geometryStore.getWayGeometry(wayId);

  async waitForInserters(): Promise<void> {
    await Promise.all(this.inserters.map((inserter) => inserter.waitForCapacity()));
  }

  async flushInserters(): Promise<void> {
    await Promise.all(this.inserters.map((inserter) => inserter.flushRows()));
  }

  async closeSession(): Promise<void> {
    this.geometryStore.closeFiles();
    await rm(this.temporaryDirectory, { recursive: true, force: true });
  }
}
