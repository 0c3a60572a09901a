import type { Units } from '@virage/contracts';

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

export type DistanceUnit = 'meter' | 'kilometer' | 'foot' | 'mile';

export interface RoundedDistance {
  value: number;
  unit: DistanceUnit;
}

function roundToMultiple(value: number, multiple: number): number {
  return Number((Math.round(value / multiple) * multiple).toFixed(2));
}

/** Returns whole km/h or mph. */
export function convertSpeed(speedKmh: number, units: Units): number {
  return Math.round(units === 'km' ? speedKmh : (speedKmh * 1000) / METERS_PER_MILE);
}

export function roundDisplayDistance(distanceM: number, units: Units): RoundedDistance {
  const isMetric = units === 'km';
  const shortValue = roundToMultiple(isMetric ? distanceM : distanceM / METERS_PER_FOOT, 10);
  if (shortValue < 1000) return { value: shortValue, unit: isMetric ? 'meter' : 'foot' };
  const longValue = distanceM / (isMetric ? 1000 : METERS_PER_MILE);
  return {
    value: roundToMultiple(longValue, longValue < 10 ? 0.1 : 1),
    unit: isMetric ? 'kilometer' : 'mile',
  };
}

/** Rounds as a passenger would. The only fractions are 1.5 and the quarters of one mile. */
export function roundSpokenDistance(distanceM: number, units: Units): RoundedDistance {
  if (units === 'km') {
    const meters = Math.max(50, roundToMultiple(distanceM, distanceM < 300 ? 50 : 100));
    if (meters < 1000) return { value: meters, unit: 'meter' };
    const kilometers = distanceM / 1000;
    return { value: roundToMultiple(kilometers, kilometers < 2 ? 0.5 : 1), unit: 'kilometer' };
  }
  const feet = Math.max(100, roundToMultiple(distanceM / METERS_PER_FOOT, 100));
  if (feet <= 1000) return { value: feet, unit: 'foot' };
  const miles = distanceM / METERS_PER_MILE;
  if (miles < 1) return { value: roundToMultiple(miles, 0.25), unit: 'mile' };
  return { value: roundToMultiple(miles, miles < 2 ? 0.5 : 1), unit: 'mile' };
}
