import { sortAndDeduplicate } from './merge-elements.ts';
import { compareElements, type OsmElement } from './osm-elements.ts';
import { PbfWriter } from './pbf-writer.ts';

const BUFFER_ELEMENT_COUNT = 400_000;

/** The first half of an external merge sort: it writes sorted runs, for `mergePbfFiles` to read. */
export class ElementSorter {
  private readonly runs: PbfWriter[] = [];
  private bufferedElements: OsmElement[] = [];
  private lastWrittenElement?: OsmElement;

  constructor(
    private readonly filePrefix: string,
    private readonly bufferElementCount = BUFFER_ELEMENT_COUNT,
  ) {}

  addElement(element: OsmElement): void {
    if (this.bufferedElements.push(element) === this.bufferElementCount) this.writeBuffer();
  }

  /** Returns the files of the runs. */
  finishRuns(): string[] {
    if (this.bufferedElements.length > 0) this.writeBuffer();
    return this.runs.map(({ file }) => file);
  }

  /** Extends the last run where the order allows it, so that sorted input yields one file. */
  private writeBuffer(): void {
    const elements = sortAndDeduplicate(this.bufferedElements);
    if (!this.lastWrittenElement || compareElements(this.lastWrittenElement, elements[0]!) >= 0) {
      this.runs.push(new PbfWriter(`${this.filePrefix}-${this.runs.length}.osm.pbf`));
    }
    const run = this.runs.at(-1)!;
    for (const element of elements) run.addElement(element);
    run.flushElements();
    this.lastWrittenElement = elements.at(-1);
    this.bufferedElements = [];
  }
}
