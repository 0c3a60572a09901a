import type { Place } from '@virage/contracts';

/** Returns the address without the part that repeats the name. */
export function getAddressDetails({ name, address }: Place): string {
  return `${address}, `.startsWith(`${name}, `) ? address.slice(name.length + 2) : address;
}
