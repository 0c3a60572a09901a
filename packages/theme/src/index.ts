export * from './colors.ts';
export * from './dimensions.ts';
export * from './driving-dimensions.ts';
export * from './map-colors.ts';
