import type { ParkingKind } from '@virage/contracts';
import { sum } from 'es-toolkit';

import type { OsmTags } from '../../map-import/map-importer.ts';
import { getNames } from '../../places/place-names.ts';
import type { ParkingAttributes } from '../stored-parking.ts';

const PUBLIC_ACCESS = /^(?:yes|public|permissive|customers|destination|designated|unknown)\b/;
const PRIVATE_STRUCTURE = /^(?:garages?|garage_boxes|carports|sheds)$/;
const STREET_POSITION =
  /^(?:yes|lane|street_side|on_kerb|half_on_kerb|shoulder|layby|parallel|diagonal|perpendicular|marked)$/;
const CLOSED_STREET_CONDITION =
  /^(?:no|no_parking|no_stopping|no_standing|loading|loading_only|charging_only|private|residents|disabled)$/;

export function isPublicParking(tags: OsmTags): boolean {
  const access = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access ?? 'yes';
  return PUBLIC_ACCESS.test(access) && !PRIVATE_STRUCTURE.test(tags.parking ?? '');
}

/** A value other than `no` or `unknown` is `yes`, or the hours when the fee applies. */
function parseFee(value: string | undefined): boolean | undefined {
  return !value || value === 'unknown' ? undefined : !['no', 'free', 'disc'].includes(value);
}

function parseCapacity(value = ''): number | undefined {
  return /^[1-9]\d{0,4}$/.test(value) ? Number(value) : undefined;
}

function getCarParkKind({ parking = '' }: OsmTags): ParkingKind {
  if (parking === 'underground') return 'underground';
  if (parking === 'multi-storey' || parking === 'rooftop') return 'multi_storey';
  return parking !== 'yes' && STREET_POSITION.test(parking) ? 'street' : 'surface';
}

export function getCarParkAttributes(tags: OsmTags): ParkingAttributes {
  return {
    kind: getCarParkKind(tags),
    names: getNames(tags),
    hasFee: parseFee(tags.fee),
    capacity: parseCapacity(tags.capacity),
  };
}

/** Reads both the current `parking:<side>` tags of a road and the older `parking:lane` ones. */
export function getStreetParkingAttributes(tags: OsmTags): ParkingAttributes | undefined {
  if (!Object.keys(tags).some((key) => key.startsWith('parking:'))) return undefined;
  const sides = ['left', 'right']
    .map((side) => {
      const getValue = (prefix: string, suffix = '') =>
        tags[`${prefix}:${side}${suffix}`] ?? tags[`${prefix}:both${suffix}`];
      const condition = getValue('parking:condition');
      return {
        isOpen:
          STREET_POSITION.test(getValue('parking') ?? getValue('parking:lane') ?? '') &&
          PUBLIC_ACCESS.test(getValue('parking', ':access') ?? 'yes') &&
          !CLOSED_STREET_CONDITION.test(getValue('parking', ':restriction') ?? condition ?? ''),
        hasFee: parseFee(getValue('parking', ':fee') ?? condition?.match(/ticket|free|disc/)?.[0]),
        capacity: parseCapacity(
          getValue('parking', ':capacity') ?? getValue('parking:lane', ':capacity'),
        ),
      };
    })
    .filter(({ isOpen }) => isOpen);
  if (sides.length === 0 || !isPublicParking(tags)) return undefined;
  const fees = sides.map(({ hasFee }) => hasFee);
  return {
    kind: 'street',
    names: getNames(tags),
    hasFee: fees.includes(true) || fees.find((hasFee) => hasFee !== undefined),
    capacity: sum(sides.map(({ capacity }) => capacity ?? 0)) || undefined,
  };
}
