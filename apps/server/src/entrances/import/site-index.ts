import { ENTRANCE_MAX_SNAP_DISTANCE_M, type Point } from '@virage/contracts';
import { getDistanceM } from '@virage/geo';
import { partition as splitByPredicate } from 'es-toolkit';

import { BoxIndex } from '../../places/geometry/box-index.ts';
import {
  type DecodedShape,
  decodeShape,
  getDistanceToAreaM,
  getDistanceToLinesM,
} from '../../places/geometry/shapes.ts';
import { getBoxCenter, getShapeColumnValues } from '../../places/geometry/spatial-key.ts';
import type { Partition } from '../../places/import/partition-sorter.ts';
import type { PlaceTables } from '../../places/import/place-tables.ts';
import type { EntranceRecord, SiteRecord, SiteRecords } from './extract-sites.ts';

const MAX_ENTRANCE_TO_WALL_DISTANCE_M = 3;
/** Address points and shops are often drawn on the pavement in front of their building. */
const MAX_PLACE_TO_BUILDING_DISTANCE_M = 5;
/** A door belongs to its nearest address point, and to any other that is at most this much farther. */
const ADDRESS_TOLERANCE_M = 3;
const MAX_SHOP_TO_DOOR_DISTANCE_M = 25;

const RESIDENTS_ENTRANCE_KINDS = ['staircase', 'home'];
const BACK_ENTRANCE_KINDS = ['service', 'garage', 'parking'];

interface Site extends SiteRecord, DecodedShape {
  entrances?: EntranceRecord[];
  addressPoints?: Point[];
}

interface SiteLink {
  siteId?: string;
  /** Absent if every entrance of the site serves the place. */
  entranceIds?: string[];
}

/** Attaches the entrances of one partition to buildings, and chooses those that serve each place. */
export class SiteIndex {
  private readonly buildings: Site[];
  private readonly buildingIndex: BoxIndex<Site>;
  /** By its own id, and by the ids of its entrances. */
  private readonly siteByFeatureId = new Map<string, Site>();

  constructor(private readonly partition: Partition<SiteRecords>) {
    const sites: Site[] = partition.getRecords('site').map(decodeShape);
    for (const site of sites) this.siteByFeatureId.set(site.id, site);
    const [grounds, buildings] = splitByPredicate(sites, ({ kind }) => kind === 'grounds');
    this.buildings = buildings;
    this.buildingIndex = new BoxIndex(buildings, ({ box }) => box);
    const groundsIndex = new BoxIndex(grounds, ({ box }) => box);

    for (const entrance of partition.getRecords('entrance')) {
      const findSite = (index: BoxIndex<Site>, measureDistance = getDistanceToLinesM) =>
        index.findNearest(entrance, MAX_ENTRANCE_TO_WALL_DISTANCE_M, measureDistance);
      const site =
        findSite(this.buildingIndex) ??
        findSite(groundsIndex) ??
        findSite(this.buildingIndex, getDistanceToAreaM);
      if (!site) continue;
      (site.entrances ??= []).push(entrance);
      this.siteByFeatureId.set(entrance.id, site);
    }
  }

  writeRows(tables: PlaceTables): void {
    const { partition } = this;
    const buildingRows = this.buildings
      .filter(({ box }) => partition.containsPoint(getBoxCenter(box)))
      .map(({ id, box, shape }) => ({ columnValues: getShapeColumnValues(box), id, shape }))
      .sort((first, second) => first.columnValues[0]! - second.columnValues[0]!);
    for (const { columnValues, id, shape } of buildingRows) {
      tables.addRow('buildings', [...columnValues, id, shape]);
    }
    for (const entrance of partition.getRecords('entrance')) {
      const { id, lat, lng, label = null } = entrance;
      const site = this.siteByFeatureId.get(id);
      if (!site || !partition.containsPoint(entrance)) continue;
      tables.addRow('entrances', [id, site.id, lat, lng, label]);
    }
    // A row without a position hands the edits of an entrance to the building that replaced its own.
    for (const entrance of partition.getRecords('editedEntrance')) {
      if ([entrance.id, entrance.buildingId].some((id) => this.siteByFeatureId.has(id))) continue;
      const building = this.buildingIndex.findNearest(
        entrance,
        ENTRANCE_MAX_SNAP_DISTANCE_M,
        getDistanceToLinesM,
      );
      if (building) tables.addRow('entrances', [entrance.id, building.id, null, null, null]);
    }
  }

  /** Call it before `linkAddress`. */
  addAddressPoints(addresses: (Point & { featureId: string })[]): void {
    for (const address of addresses) {
      const site = this.findSite(address.featureId, address);
      if (site) (site.addressPoints ??= []).push(address);
    }
  }

  /** In a building with several address points, each one gets the doors nearest to it. */
  linkAddress(featureId: string, point: Point): SiteLink {
    return this.linkPlace(featureId, point, ({ addressPoints = [] }, entrances) => {
      if (!addressPoints.includes(point)) return entrances;
      return entrances.filter((entrance) =>
        addressPoints.every(
          (other) =>
            getDistanceM(entrance, point) <= getDistanceM(entrance, other) + ADDRESS_TOLERANCE_M,
        ),
      );
    });
  }

  /** A business has the doors that bear its name, or else the public doors of its building. */
  linkBusiness(featureId: string, point: Point, name: string | undefined): SiteLink {
    return this.linkPlace(featureId, point, (site, entrances) => {
      const namedEntrances = entrances.filter((entrance) => name && entrance.name === name);
      if (namedEntrances.length > 0) return namedEntrances;
      const isNear = (entrance: Point) =>
        getDistanceM(entrance, point) <= MAX_SHOP_TO_DOOR_DISTANCE_M;
      const [staircases, doors] = splitByPredicate(entrances, ({ kind }) =>
        RESIDENTS_ENTRANCE_KINDS.includes(kind),
      );
      // The shops of an apartment block share no corridor, so a distant door leads elsewhere.
      const isApartmentBlock = site.kind === 'apartments' || staircases.length > 0;
      const publicDoors = doors.filter(
        (door) => isNear(door) || (!isApartmentBlock && door.kind !== 'shop'),
      );
      return publicDoors.length > 0 ? publicDoors : staircases.filter(isNear);
    });
  }

  private linkPlace(
    featureId: string,
    point: Point,
    selectEntrances: (site: Site, entrances: EntranceRecord[]) => EntranceRecord[],
  ): SiteLink {
    const site = this.findSite(featureId, point);
    if (!site?.entrances) return { siteId: site?.id };
    const frontEntrances = site.entrances.filter(({ kind }) => !BACK_ENTRANCE_KINDS.includes(kind));
    let entrances = frontEntrances.length > 0 ? frontEntrances : site.entrances;
    const ownEntrance = site.entrances.find(({ id }) => id === featureId);
    if (ownEntrance) entrances = [ownEntrance];
    else if (site.id !== featureId) entrances = selectEntrances(site, entrances);
    const hasAll = entrances.length === site.entrances.length;
    return { siteId: site.id, entranceIds: hasAll ? undefined : entrances.map(({ id }) => id) };
  }

  private findSite(featureId: string, point: Point): Site | undefined {
    return (
      this.siteByFeatureId.get(featureId) ??
      this.buildingIndex.findNearest(point, MAX_PLACE_TO_BUILDING_DISTANCE_M, getDistanceToAreaM)
    );
  }
}
