import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnApplicationShutdown,
  type OnModuleDestroy,
} from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import PQueue from 'p-queue';
import { DataSource } from 'typeorm';

import { ApiException } from '../common/api-exception.ts';
import { Clock } from '../common/clock.ts';
import { ServerConfig } from '../config/server-config.ts';
import type { Dataset } from './dataset.ts';
import { DatasetCatalog } from './dataset-catalog.ts';
import { downloadDatasetFiles } from './dataset-files.ts';

const POLL_INTERVAL_MS = 1000;
const RETRY_DELAY_MS = 10_000;
const MAINTENANCE_INTERVAL_MS = 60_000;
const LEASE_DURATION_MS = 3 * MAINTENANCE_INTERVAL_MS;
/** Longer than any request that started on the replaced dataset. */
const CLOSE_DELAY_MS = 30_000;

/** Something that a module builds from a dataset, such as a child process or a cache. */
interface DatasetResourceHooks<Value> {
  /** Runs before the dataset serves. If it throws, the current dataset keeps serving. */
  openResource(dataset: Dataset): Value | Promise<Value>;
  /** Runs once the requests on a replaced dataset have finished, and at shutdown. */
  closeResource?(value: Value): void | Promise<void>;
}

export interface DatasetResource<Value> {
  /** `dataset` defaults to the active one. Throws `MAP_DATA_MISSING` if no map is imported. */
  getValue(dataset?: Dataset): Value;
}

type CloseFunction = () => void | Promise<void>;

/** Follows the active dataset in MySQL, and switches all of this instance's modules to it at once. */
@Injectable()
export class DatasetService
  implements OnApplicationBootstrap, OnModuleDestroy, OnApplicationShutdown
{
  private readonly logger = new Logger(DatasetService.name);
  private readonly catalog: DatasetCatalog;
  private readonly openFunctions: ((dataset: Dataset) => Promise<CloseFunction>)[] = [];
  private readonly closeFunctionsByDataset = new Map<Dataset, CloseFunction[]>();
  private readonly refreshQueue = new PQueue({ concurrency: 1 });
  private readonly shutdownController = new AbortController();
  private activeDataset?: Dataset;
  private nextPollTimeMs = 0;

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    { settings }: ServerConfig,
  ) {
    this.catalog = new DatasetCatalog(dataSource, settings.MAP_DATA_DIRECTORY);
  }

  findActiveDataset(): Dataset | undefined {
    return this.activeDataset;
  }

  /** Needs no database. A request calls it once, so that it reads one dataset throughout. */
  getActiveDataset(): Dataset {
    if (this.activeDataset) return this.activeDataset;
    throw new ApiException('MAP_DATA_MISSING', 'No map has been imported.');
  }

  /** Call it from a constructor. Resources open in registration order, and close in reverse. */
  registerResource<Value>(hooks: DatasetResourceHooks<Value>): DatasetResource<Value> {
    const values = new Map<Dataset, Value>();
    this.openFunctions.push(async (dataset) => {
      const value = await hooks.openResource(dataset);
      values.set(dataset, value);
      return () => {
        values.delete(dataset);
        return hooks.closeResource?.(value);
      };
    });
    return {
      getValue: (dataset = this.getActiveDataset()) => {
        if (values.has(dataset)) return values.get(dataset)!;
        throw new ApiException('SERVICE_UNAVAILABLE', `Dataset ${dataset.id} is closed.`, {
          retryAfterS: 1,
        });
      },
    };
  }

  /** Resolves when this instance serves the dataset that is active in MySQL. */
  refreshDataset(): Promise<void> {
    return this.refreshQueue.add(async () => {
      const dataset = await this.catalog.findActiveDataset();
      if (dataset && dataset.id !== this.activeDataset?.id) await this.switchDataset(dataset);
    });
  }

  @Interval(POLL_INTERVAL_MS)
  async pollDataset(): Promise<void> {
    const isBusy = this.refreshQueue.pending > 0 || this.shutdownController.signal.aborted;
    if (isBusy || this.clock.getTimeMs() < this.nextPollTimeMs) return;
    try {
      await this.refreshDataset();
    } catch (error) {
      this.nextPollTimeMs = this.clock.getTimeMs() + RETRY_DELAY_MS;
      this.logger.warn(error);
    }
  }

  @Interval(MAINTENANCE_INTERVAL_MS)
  async maintainDatasets(): Promise<void> {
    for (const dataset of this.closeFunctionsByDataset.keys()) await this.extendLease(dataset);
    await this.catalog.deleteUnusedDatasets(this.clock.getDate());
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.refreshDataset();
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdownController.abort();
    await this.refreshQueue.onIdle();
  }

  async onApplicationShutdown(): Promise<void> {
    // A poll that is still in flight then finds no dataset, instead of a closed one.
    this.activeDataset = undefined;
    for (const dataset of this.closeFunctionsByDataset.keys()) await this.closeDataset(dataset);
  }

  private async switchDataset(dataset: Dataset): Promise<void> {
    const closeFunctions: CloseFunction[] = [];
    this.closeFunctionsByDataset.set(dataset, closeFunctions);
    try {
      await this.extendLease(dataset);
      await downloadDatasetFiles(this.dataSource, dataset, this.shutdownController.signal);
      for (const openResource of this.openFunctions) {
        closeFunctions.unshift(await openResource(dataset));
      }
    } catch (error) {
      await this.closeDataset(dataset);
      throw error;
    }
    const replacedDataset = this.activeDataset;
    this.activeDataset = dataset;
    this.logger.log({ msg: 'Serving dataset', datasetId: dataset.id });
    if (replacedDataset) {
      setTimeout(() => void this.closeDataset(replacedDataset), CLOSE_DELAY_MS).unref();
    }
  }

  private async closeDataset(dataset: Dataset): Promise<void> {
    const closeFunctions = this.closeFunctionsByDataset.get(dataset) ?? [];
    this.closeFunctionsByDataset.delete(dataset);
    for (const closeResource of closeFunctions) {
      try {
        await closeResource();
      } catch (error) {
        this.logger.error(error);
      }
    }
  }

  private extendLease(dataset: Dataset): Promise<void> {
    return this.catalog.extendLease(dataset, new Date(this.clock.getTimeMs() + LEASE_DURATION_MS));
  }
}
