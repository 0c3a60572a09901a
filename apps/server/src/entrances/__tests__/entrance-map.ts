import { createAsciiMap } from '../../../test/ascii-map.ts';

const createAddress = (houseNumber) => ({
  'addr:street': 'Rue Haute',
  'addr:housenumber': houseNumber,
});

/** An apartment block, a terrace with two address points, a mall, a house, a hospital and a building with no address. */
export function createEntranceMap(firstId = 1) {
  return createAsciiMap(
    `
    a--1-----2-----3---b    e-----f    i---7--8---j    m---n    q-----r  u---v
    |                  4    | P Q |    |    M     |    | X |    |     |  | Y |
    d-5-S--------------c    h-U-V-g    l-6------9-k    p---o    t--G--s  x-H-w

    A-----------------------------------------------------------------B
    `,
    {
      cellSizeM: 5,
      firstId,
      ways: {
        AB: { name: 'Rue Haute' },
        a123b4c5da: { building: 'apartments', name: 'Les Tilleuls', ...createAddress('1') },
        efgVUhe: { building: 'terrace' },
        i78jk96li: { building: 'retail', name: 'Galerie' },
        mnopm: { building: 'house', ...createAddress('9') },
        uvwHxu: { building: 'yes' },
        qrsGtq: { amenity: 'hospital', name: 'Hospice' },
      },
      nodes: {
        1: { entrance: 'staircase', ref: '10' },
        2: { entrance: 'staircase', ref: '2' },
        3: { entrance: 'staircase', ref: '3' },
        4: { entrance: 'emergency' },
        5: { entrance: 'shop' },
        S: { shop: 'bakery', name: 'Fournil' },
        P: createAddress('3'),
        Q: createAddress('5'),
        U: { entrance: 'yes' },
        V: { entrance: 'yes', name: 'Service consulaire de l’ambassade du Japon' },
        6: { entrance: 'main' },
        7: { entrance: 'exit' },
        8: { entrance: 'service' },
        9: { entrance: 'yes' },
        M: { shop: 'books', name: 'Librairie' },
        H: { entrance: 'yes' },
        G: { entrance: 'main' },
      },
    },
  );
}
