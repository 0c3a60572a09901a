import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Dataset } from '../datasets/dataset.ts';
import { RoadDetails } from './details/road-details.ts';
import { LiveSpeedFile } from './live-speeds/live-speed-file.ts';
import { GraphReader } from './tiles/graph-reader.ts';
import { ValhallaClient } from './valhalla/valhalla-client.ts';
import { createServiceConfig, getTileArchivePath } from './valhalla/valhalla-config.ts';

const CONFIG_FILE_NAME = 'valhalla.json';
const LIVE_SPEEDS_FILE_NAME = 'traffic.tar';

/** The road network of one dataset, with this instance's live speeds and Valhalla process. */
export class RoadGraph {
  readonly datasetId: string;
  readonly reader: GraphReader;
  readonly roadDetails: RoadDetails;
  readonly liveSpeeds: LiveSpeedFile;
  readonly valhalla: ValhallaClient;

  /** Instances may share a dataset directory, so each has its own `instanceDirectory` in it. */
  private constructor(
    dataset: Dataset,
    private readonly instanceDirectory: string,
  ) {
    this.datasetId = dataset.id;
    this.reader = new GraphReader(getTileArchivePath(dataset.directory));
    this.roadDetails = new RoadDetails(dataset.directory);
    this.liveSpeeds = new LiveSpeedFile(
      join(instanceDirectory, LIVE_SPEEDS_FILE_NAME),
      this.reader,
    );
    this.valhalla = new ValhallaClient(join(instanceDirectory, CONFIG_FILE_NAME));
  }

  static async open(dataset: Dataset): Promise<RoadGraph> {
    const instanceDirectory = await mkdtemp(join(dataset.directory, 'instance-'));
    try {
      const config = await createServiceConfig(
        getTileArchivePath(dataset.directory),
        join(instanceDirectory, LIVE_SPEEDS_FILE_NAME),
      );
      await writeFile(join(instanceDirectory, CONFIG_FILE_NAME), JSON.stringify(config));
      return new RoadGraph(dataset, instanceDirectory);
    } catch (error) {
      await rm(instanceDirectory, { recursive: true });
      throw error;
    }
  }

  async close(): Promise<void> {
    await this.valhalla.close();
    this.liveSpeeds.close();
    this.roadDetails.close();
    this.reader.close();
    await rm(this.instanceDirectory, { recursive: true, force: true });
  }
}
