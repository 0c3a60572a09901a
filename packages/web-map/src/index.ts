export * from './map-style.ts';
