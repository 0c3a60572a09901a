/** The drawing order of the map's layers. A route takes its own index and the two above it. */
export const MAP_Z_INDEX = {
  traffic: 1,
  alternativeRoute: 10,
  route: 20,
  localPlace: 30,
  pin: 40,
  incident: 50,
  destination: 60,
  entrance: 65,
  linkedPlace: 68,
  vehicle: 70,
} as const;
