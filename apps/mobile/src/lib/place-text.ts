import type { Entrance, Place, Point } from '@virage/contracts';

/** Five decimals are about a metre. Search reads this form back. */
export function formatCoordinates({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Returns the part of the address that the name does not already give. */
export function getAddressDetail({
  name,
  address = '',
}: {
  name: string;
  address?: string;
}): string {
  return `${address}, `.startsWith(`${name}, `) ? address.slice(name.length + 2) : address;
}

/** Returns the entrances that a driver can choose by their label, with "2" before "10". */
export function getLabelledEntrances(place: Place | undefined): Required<Entrance>[] {
  const getSortKey = (label: string) => label.replace(/\d+/g, (digits) => digits.padStart(6, '0'));
  return (place?.entrances ?? [])
    .filter((entrance): entrance is Required<Entrance> => !!entrance.label)
    .sort((first, second) => getSortKey(first.label).localeCompare(getSortKey(second.label)));
}
