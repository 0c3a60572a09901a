import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { type DatasetResource, DatasetService } from '../../datasets/dataset.service.ts';
import { IndexReader, type Segment } from './index-reader.ts';

/** Holds the location of every indexed place in memory, 8 bytes each. The postings stay in MySQL. */
@Injectable()
export class SearchIndexService {
  private readonly segments: DatasetResource<Segment[]>;

  constructor(
    private readonly dataSource: DataSource,
    private readonly datasets: DatasetService,
  ) {
    this.segments = datasets.registerResource({
      openResource: (dataset) =>
        dataSource.query<Segment[]>(`SELECT * FROM ${dataset.getTableName('search_segments')}`),
    });
  }

  /** Returns a reader of the active dataset, for one request. */
  createReader(): IndexReader {
    const dataset = this.datasets.getActiveDataset();
    return new IndexReader(this.dataSource, dataset, this.segments.getValue(dataset));
  }
}
