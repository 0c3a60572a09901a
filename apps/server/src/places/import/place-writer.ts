import { getPointKey } from '../geometry/spatial-key.ts';
import { IndexWriter } from '../index/index-writer.ts';
import { getLocationTerms, getNameTerms, getTypeTerm } from '../index/terms.ts';
import type { NewPlace } from '../stored-place.ts';
import type { PlaceTables } from './place-tables.ts';

/** Ids below this belong to the search index. */
const FIRST_UNINDEXED_ID = 2 ** 31;

interface SearchableText {
  aliases: string[];
  locationNames: string[];
  typeTerms?: string[];
}

export class PlaceWriter {
  readonly index: IndexWriter;
  private nextUnindexedId = FIRST_UNINDEXED_ID;

  constructor(readonly tables: PlaceTables) {
    this.index = new IndexWriter(tables);
  }

  /** Returns the place's id. Without `text`, the place stays out of the search index. */
  addPlace(place: NewPlace, text?: SearchableText): number {
    const id = text
      ? this.index.addEntry(place, [
          [getTypeTerm(place.category), ...(text.typeTerms ?? [])],
          ...text.aliases.map(getNameTerms),
          ...text.locationNames.map(getLocationTerms),
        ])
      : this.nextUnindexedId++;
    this.tables.addRow('places', [
      id,
      place.providerId,
      place.category,
      getPointKey(place),
      place.lat,
      place.lng,
      place.streetId ?? null,
      place.siteId ?? null,
      JSON.stringify(place.details),
    ]);
    return id;
  }
}
