import { getDistanceM } from '@virage/geo';
import { compact, groupBy, minBy, sortBy, uniqWith } from 'es-toolkit';

import type { SiteIndex } from '../../entrances/import/site-index.ts';
import { getCarParkSiteId } from '../../parking/import/write-parking.ts';
import { getHouseNumberKeys } from '../text/house-number.ts';
import { type AddressRecord, type AddressRecords, SOURCE_RANK } from './extract-addresses.ts';
import type { LocalityRecords } from './extract-localities.ts';
import type { PoiRecord, PoiRecords } from './extract-pois.ts';
import { LocalityIndex } from './locality-index.ts';
import type { Partition } from './partition-sorter.ts';
import type { PlaceWriter } from './place-writer.ts';
import { type Street, StreetIndex } from './street-index.ts';
import { writeStreets } from './street-writer.ts';

/** A node and a building this close, with the same name or address, are one place mapped twice. */
const MAX_DUPLICATE_DISTANCE_M = 60;
/** The businesses of a long building each repeat its address. */
const MAX_BUSINESS_DUPLICATE_DISTANCE_M = 300;
const MAX_POI_TO_STREET_DISTANCE_M = 100;

export type PlaceRecords = LocalityRecords & AddressRecords & PoiRecords;

interface House {
  address: AddressRecord;
  street: Street;
}

/** Writes the streets, addresses, settlements and points of interest of one partition. */
export function writePlaces(
  partition: Partition<PlaceRecords>,
  sites: SiteIndex,
  writer: PlaceWriter,
): void {
  const localities = new LocalityIndex(partition);
  const streetIndex = new StreetIndex(partition.getRecords('streetPiece'), localities);
  const addresses = completeAddresses(partition);
  for (const address of addresses) streetIndex.addAddress(address);
  const writtenStreets = writeStreets(streetIndex.streets, partition, localities, writer);

  sites.addAddressPoints(
    addresses.filter(({ sourceRank }) => sourceRank === SOURCE_RANK.addressPoint),
  );
  /** By the id of the feature that carries the address, and by the id of its building. */
  const housesByFeatureId = new Map<string, House[]>();
  for (const [street, { id: streetId }] of writtenStreets) {
    const distinctAddresses = selectDistinctAddresses(street.addresses);
    for (const address of street.addresses) {
      const { providerId, featureId, lat, lng, houseNumber, postcode } = address;
      const { siteId, entranceIds } = sites.linkAddress(featureId, address);
      for (const id of compact([featureId, siteId])) {
        housesByFeatureId.set(id, [...(housesByFeatureId.get(id) ?? []), { address, street }]);
      }
      const numberKeys = distinctAddresses.get(address);
      if (!numberKeys) continue;
      const details = { houseNumber, postcode, entranceIds };
      const place = { providerId, lat, lng, streetId, siteId, details };
      const placeId = writer.addPlace({ category: 'address', ...place });
      for (const key of numberKeys) writer.tables.addRow('house_numbers', [streetId, key, placeId]);
    }
  }

  for (const poi of selectDistinctPois(partition)) {
    const { id, category, lat, lng, names, hours, aliases, typeTerms } = poi;
    const place = { providerId: id, category, lat, lng };
    if (category === 'settlement' || category === 'district') {
      const { town, region, locationNames } = localities.describeLocation(poi);
      const details = { names, town: category === 'district' ? town : region };
      writer.addPlace({ ...place, details }, { aliases, locationNames, typeTerms });
      continue;
    }
    const link = sites.linkBusiness(id, poi, names?.local);
    const houses = housesByFeatureId.get(id) ?? housesByFeatureId.get(link.siteId ?? '') ?? [];
    const house = minBy(houses, ({ address }) => getDistanceM(address, poi));
    const street =
      house?.street ??
      (poi.street ? streetIndex.findStreetByName(poi.street, poi) : undefined) ??
      streetIndex.findNearestStreet(poi, MAX_POI_TO_STREET_DISTANCE_M);
    const writtenStreet = street && writtenStreets.get(street);
    const { houseNumber, postcode } = house?.address ?? {};
    const { town, countryCode, locationNames } = localities.describeLocation(
      poi,
      poi.city ?? writtenStreet?.city,
    );
    locationNames.push(...(writtenStreet?.locationNames ?? []), ...compact([houseNumber]));
    const { siteId, entranceIds } =
      category === 'parking' ? { siteId: getCarParkSiteId(id) } : link;
    const details = { names, houseNumber, postcode, town, countryCode, hours, entranceIds };
    writer.addPlace(
      { streetId: writtenStreet?.id, siteId, details, ...place },
      { aliases, locationNames, typeTerms },
    );
  }
}

/** Fills in what an address leaves to its `associatedStreet` relation. */
function completeAddresses(partition: Partition<AddressRecords>): AddressRecord[] {
  const streetNameByWayId = new Map(
    partition.getRecords('streetPiece').map(({ id, names }) => [id, names.local]),
  );
  const relationByMemberId = new Map<string, AddressRecords['associatedStreet']>();
  for (const relation of partition.getRecords('associatedStreet')) {
    relation.street ??= relation.memberIds.map((id) => streetNameByWayId.get(id)).find(Boolean);
    for (const memberId of relation.memberIds) relationByMemberId.set(memberId, relation);
  }
  const addresses = partition.getRecords('address');
  for (const address of addresses) {
    const relation = relationByMemberId.get(address.featureId);
    address.street ??= relation?.street;
    address.postcode ??= relation?.postcode;
    address.city ??= relation?.city;
  }
  return addresses;
}

/** Returns the addresses of one street without their duplicates, each with its number keys. */
function selectDistinctAddresses(addresses: AddressRecord[]): Map<AddressRecord, string[]> {
  const groups = groupBy(sortBy(addresses, ['sourceRank']), ({ houseNumber }) =>
    getHouseNumberKeys(houseNumber).join(';'),
  );
  return new Map(
    Object.entries(groups).flatMap(([keys, group]) =>
      uniqWith(group, isSameAddress).map((address) => [address, keys.split(';')]),
    ),
  );
}

function isSameAddress(first: AddressRecord, second: AddressRecord): boolean {
  const hasBusiness = [first.sourceRank, second.sourceRank].includes(SOURCE_RANK.business);
  return hasBusiness
    ? getDistanceM(first, second) <= MAX_BUSINESS_DUPLICATE_DISTANCE_M
    : areClose(first, second);
}

function selectDistinctPois(partition: Partition<PlaceRecords>): PoiRecord[] {
  const isNode = ({ id }: PoiRecord) => id.startsWith('n');
  const localityNodeNames = new Set(
    partition.getRecords('localityNode').map(({ names }) => names.local),
  );
  const isOutlineOfLocalityNode = (poi: PoiRecord) =>
    (poi.category === 'settlement' || poi.category === 'district') &&
    !isNode(poi) &&
    localityNodeNames.has(poi.names!.local);
  const isSamePlace = (first: PoiRecord, second: PoiRecord) =>
    isNode(first) !== isNode(second) &&
    (first.category === second.category || [first.category, second.category].includes('other')) &&
    areClose(first, second);
  const pois = partition.getRecords('poi').filter((poi) => !isOutlineOfLocalityNode(poi));
  const groups = groupBy(sortBy(pois, [({ category }) => category === 'other']), ({ id, names }) =>
    names ? `name:${names.local}` : id,
  );
  return Object.values(groups).flatMap((group) => uniqWith(group, isSamePlace));
}

function areClose(first: AddressRecord | PoiRecord, second: AddressRecord | PoiRecord): boolean {
  return getDistanceM(first, second) <= MAX_DUPLICATE_DISTANCE_M;
}
